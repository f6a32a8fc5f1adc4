import { Linking } from 'react-native';

import { showToast } from '@/components/ui';
import { t } from '@/lib/i18n';

/** Shows `failureMessage` when no app on the device handles `url`. */
export function openExternalUrl(url: string, failureMessage: string = t('ui.linkFailed')): void {
  Linking.openURL(url).catch(() => showToast({ message: failureMessage, tone: 'warning' }));
}
