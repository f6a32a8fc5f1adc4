import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Notice } from './Notice';

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message ? <Notice tone="danger">{message}</Notice> : null;
}
