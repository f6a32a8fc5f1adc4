import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/lib/errors';

import type { ErrorStateProps } from './ErrorState';
import { Notice } from './Notice';

/** The inline form of `ErrorState`, for one part of a screen. */
export function ErrorNotice({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="danger" action={{ label: t('ui.retry'), onPress: onRetry }}>
      {getErrorMessage(error)}
    </Notice>
  );
}
