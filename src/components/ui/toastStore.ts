import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import type { LabeledAction } from './Button';

interface Toast {
  message: string;
  tone?: 'success' | 'danger' | 'warning' | 'info';
  action?: LabeledAction;
}

const feedbackTypes = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  danger: NotificationFeedbackType.Error,
};

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast, announces it to screen readers and plays its haptic. */
export function showToast(toast: Toast): void {
  const { message, tone = 'success' } = toast;
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(message);
  if (tone !== 'info') void notificationAsync(feedbackTypes[tone]);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
