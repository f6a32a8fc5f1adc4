import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormChipSelect,
  FormTextField,
  Sheet,
  Text,
  type SheetControlProps,
} from '@/components/ui';
import { reportReasonValues } from '@/types/api';
import { getFirstName } from '@/utils/text';

import type { ModeratedUser } from '../hooks/useBlocks';
import { useReportForm } from '../hooks/useReportForm';

interface ReportSheetProps extends SheetControlProps {
  title: string;
  user: ModeratedUser;
  jobId?: string;
  threadId?: string;
}

export function ReportSheet({
  user,
  jobId,
  threadId,
  ...sheetProps
}: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isSubmitting } = useReportForm(
    { userId: user.id, jobId, threadId },
    sheetProps.onClose,
  );

  return (
    <Sheet
      {...sheetProps}
      footer={<Button label={t('moderation.sendReport')} isBusy={isSubmitting} onPress={submit} />}
    >
      <FormChipSelect
        control={form.control}
        name="reason"
        label={t('moderation.reasonLabel')}
        options={reportReasonValues.map((value) => ({
          value,
          label: t(`moderation.reasons.${value}`),
        }))}
      />
      <FormTextField
        control={form.control}
        name="details"
        label={t('moderation.detailsLabel')}
        placeholder={t('moderation.detailsPlaceholder')}
        multiline
      />
      <Text variant="caption">
        {t('moderation.reportPrivacy', { name: getFirstName(user.displayName) })}
      </Text>
    </Sheet>
  );
}
