import type { ComponentType } from 'react';

import type { PushData, PushTokenRequest } from '@/types/api';

export interface TokenStore {
  getToken: () => Promise<string | null>;
  /** A null `token` deletes the stored one. */
  setToken: (token: string | null) => Promise<void>;
}

/** The picker presents itself when mounted. Unmount it in both callbacks. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

export interface CalendarEvent {
  title: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
  location?: string;
  notes?: string;
}

export interface DeviceCalendar {
  /** Resolves with whether calendar access is granted. */
  requestPermission: () => Promise<boolean>;
  /** Updates `eventId` if that event still exists, or creates one. Resolves with the event's id. */
  saveEvent: (event: CalendarEvent, eventId?: string) => Promise<string>;
  /** Does nothing when the event no longer exists. Rejects without calendar access. */
  deleteEvent: (eventId: string) => Promise<void>;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Rejects where remote push is unavailable, as in Expo Go on Android. */
  getToken: () => Promise<PushTokenRequest>;
  /** Reports each tapped push, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (listener: (data: PushData) => void) => () => void;
  /** Dismisses delivered pushes and invalidates the device token. */
  unregister: () => Promise<void>;
}

export interface LocalPhoto {
  /** The id to upload under, fixed when picked so that a retry stores one photo. */
  id: string;
  uri: string;
  width: number;
  height: number;
}

/** Keeps the photos of drafts and queued messages, since the system may purge a picked photo's file. */
export interface PhotoStore {
  savePhoto: (photo: LocalPhoto) => void;
  /** Returns the URI of the saved file, or `photo.uri` if there is none. */
  getPhotoUri: (photo: LocalPhoto) => string;
  deletePhoto: (photoId: string) => void;
}

export interface TextFile {
  name: string;
  mimeType: string;
  contents: string;
}

/** Capabilities that only a phone has. */
export interface DeviceAdapters {
  tokenStore: TokenStore;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  deviceCalendar: DeviceCalendar;
  pushService: PushService;
  photoStore: PhotoStore;
  shareFile: (file: TextFile) => Promise<void>;
  shareText: (message: string) => Promise<void>;
  openSettings: () => Promise<void>;
}
