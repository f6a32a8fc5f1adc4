import type {
  ChangePasswordRequest,
  DataExport,
  DeletionPreview,
  UpdateUserRequest,
  User,
  VerifyPhoneRequest,
} from '@/types/api';

import { apiClient } from './client';

export async function updateCurrentUser(request: UpdateUserRequest): Promise<User> {
  return (await apiClient.patch<User>('/me', request)).data;
}

export async function deleteProfilePhoto(): Promise<User> {
  return (await apiClient.delete<User>('/me/photo')).data;
}

export async function changePassword(request: ChangePasswordRequest): Promise<void> {
  await apiClient.put('/me/password', request);
}

export async function setPhone(request: VerifyPhoneRequest): Promise<User> {
  return (await apiClient.put<User>('/me/phone', request)).data;
}

export async function exportData(): Promise<DataExport> {
  return (await apiClient.get<DataExport>('/me/export')).data;
}

export async function getDeletionPreview(): Promise<DeletionPreview> {
  return (await apiClient.get<DeletionPreview>('/me/deletion-preview')).data;
}

export async function deleteAccount(): Promise<void> {
  await apiClient.delete('/me');
}
