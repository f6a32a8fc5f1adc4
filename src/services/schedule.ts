import type { ScheduleItem, ScheduleItemList, ScheduleItemPage } from '@/types/api';

import { apiClient } from './client';

export async function listSchedule(cursor?: string): Promise<ScheduleItemPage> {
  return (await apiClient.get<ScheduleItemPage>('/schedule', { params: { cursor } })).data;
}

export async function listScheduleMonth(month: string): Promise<ScheduleItem[]> {
  return (await apiClient.get<ScheduleItemList>(`/schedule/months/${month}`)).data.items;
}
