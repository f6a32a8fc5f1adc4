import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useFontScale';
import type { Job } from '@/types/api';
import { openFeed } from '@/utils/navigation';

import { getEngagementAction } from '../engagementAction';

interface PerformerFooterProps {
  job: Job;
  onApply: () => void;
  onWithdraw: () => void;
}

export function PerformerFooter({ job, onApply, onWithdraw }: PerformerFooterProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { application, allowedActions } = job;
  const messageAction = application && {
    label: t('jobs.message'),
    onPress: () => router.navigate(`/threads/${application.threadId}`),
  };

  if (messageAction && allowedActions.includes('withdraw')) {
    return (
      <Row gap="sm" wrap>
        <Button
          variant="secondary"
          label={t('jobs.withdraw.action')}
          onPress={onWithdraw}
          flex={isLargeText}
        />
        <Button icon={MessageCircle} {...messageAction} flex />
      </Row>
    );
  }

  const findWorkAction = { label: t('jobs.findWork'), onPress: openFeed };
  const primaryAction = allowedActions.includes('apply')
    ? { label: t('jobs.apply.action'), onPress: onApply }
    : (getEngagementAction(job) ?? findWorkAction);

  return (
    <Row gap="sm" wrap>
      {messageAction && <Button variant="secondary" {...messageAction} flex={isLargeText} />}
      <Button {...primaryAction} flex />
    </Row>
  );
}
