import type { JobSearchParams } from '@/services/jobs';
import type { BookingStatus, PaymentDirection } from '@/types/api';

/** Invalidating a resource's `all` key invalidates each of its other keys. */
export const queryKeys = {
  config: ['config'],
  countries: ['countries'],
  currentUser: ['currentUser'],
  plan: ['plan'],
  deletionPreview: ['deletionPreview'],
  unavailableDates: ['unavailableDates'],
  unreadCounts: ['unreadCounts'],
  notifications: ['notifications'],
  favorites: ['favorites'],
  blocks: ['blocks'],
  dashboard: ['dashboard'],
  towns: {
    all: ['towns'],
    search: (query: string, country?: string) => ['towns', 'search', { query, country }],
  },
  profiles: {
    all: ['profiles'],
    detail: (userId: string) => ['profiles', 'detail', userId],
  },
  venues: {
    list: ['venues', 'list'],
    detail: (venueId: string) => ['venues', 'detail', venueId],
  },
  jobs: {
    all: ['jobs'],
    feed: (params: JobSearchParams) => ['jobs', 'feed', params],
    detail: (jobId: string) => ['jobs', 'detail', jobId],
    applications: (jobId: string) => ['jobs', 'applications', jobId],
    candidates: (jobId: string) => ['jobs', 'candidates', jobId],
  },
  offers: {
    all: ['offers'],
    detail: (offerId: string) => ['offers', 'detail', offerId],
  },
  bookings: {
    all: ['bookings'],
    list: (status?: BookingStatus) => ['bookings', 'list', { status }],
    detail: (bookingId: string) => ['bookings', 'detail', bookingId],
  },
  schedule: {
    all: ['schedule'],
    list: ['schedule', 'list'],
    month: (month: string) => ['schedule', 'month', month],
  },
  payments: {
    all: ['payments'],
    totals: ['payments', 'totals'],
    list: (direction: PaymentDirection) => ['payments', 'list', direction],
    detail: (paymentId: string) => ['payments', 'detail', paymentId],
  },
  threads: {
    all: ['threads'],
    list: ['threads', 'list'],
    detail: (threadId: string) => ['threads', 'detail', threadId],
  },
  messages: {
    all: ['messages'],
    list: (threadId: string) => ['messages', 'list', threadId],
  },
  device: {
    all: ['device'],
    pushPermission: ['device', 'pushPermission'],
    pushRegistration: ['device', 'pushRegistration'],
    storePlan: ['device', 'storePlan'],
  },
} as const;
