import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useTransitionMutation } from '@/hooks/useTransitionMutation';
import { declineApplication, declineCandidate } from '@/services/applicants';
import { getFirstName } from '@/utils/text';

import type { Applicant } from '../applicantList';

interface DeclineButtonProps {
  jobId: string;
  applicant: Applicant;
}

export function DeclineButton({ jobId, applicant }: DeclineButtonProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const isLargeText = useIsLargeText();
  const { performer, candidate } = applicant;
  const activeApplication = candidate ? undefined : applicant.application;
  const name = getFirstName(performer.displayName);

  const decline = useTransitionMutation({
    mutationFn: () =>
      activeApplication
        ? declineApplication(activeApplication.id)
        : declineCandidate(jobId, performer.id),
    successMessage: t('applicants.decline.done', { name }),
    onSuccess: sheet.close,
  });

  return (
    <>
      <Button
        label={t('applicants.decline.action')}
        accessibilityLabel={t('applicants.decline.label', { name: performer.displayName })}
        variant="secondary"
        size="small"
        flex={isLargeText}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('applicants.decline.title', { name })}
        message={
          activeApplication
            ? t('applicants.decline.applicantMessage')
            : t('applicants.decline.candidateMessage')
        }
        confirmLabel={t('applicants.decline.confirm')}
        cancelLabel={t('applicants.decline.keep')}
        isDestructive
        isBusy={decline.isPending}
        onConfirm={decline.mutate}
      />
    </>
  );
}
