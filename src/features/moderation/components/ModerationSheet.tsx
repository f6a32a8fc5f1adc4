import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction, type SheetControlProps } from '@/components/ui';
import { getFirstName } from '@/utils/text';

import { BlockSheet } from './BlockSheet';
import { ReportSheet } from './ReportSheet';
import type { ModeratedUser } from '../hooks/useBlocks';

interface ModerationSheetProps extends SheetControlProps {
  user: ModeratedUser;
  /** Adds the job to a report's snapshot. */
  jobId?: string;
  /** Adds the thread to a report's snapshot. */
  threadId?: string;
  /** Listed above Report and Block. */
  extraActions?: readonly SheetAction[];
  onBlocked?: () => void;
}

/** A menu with Report and Block. Keep it mounted while closed: it owns the sheets that they open. */
export function ModerationSheet({
  user,
  jobId,
  threadId,
  extraActions = [],
  onBlocked,
  ...menuProps
}: ModerationSheetProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'report' | 'block' | null>(null);
  const name = getFirstName(user.displayName);

  function getReportTitle(): string {
    if (threadId) return t('moderation.reportThread');
    return jobId ? t('moderation.reportJob') : t('moderation.reportUser', { name });
  }

  return (
    <>
      <ActionSheet
        {...menuProps}
        title={user.displayName}
        actions={[
          ...extraActions,
          { label: getReportTitle(), icon: Flag, onPress: () => setOpenSheet('report') },
          {
            label: t('moderation.blockUser', { name }),
            icon: Ban,
            isDestructive: true,
            onPress: () => setOpenSheet('block'),
          },
        ]}
      />
      <ReportSheet
        isOpen={openSheet === 'report'}
        onClose={() => setOpenSheet(null)}
        title={getReportTitle()}
        user={user}
        jobId={jobId}
        threadId={threadId}
      />
      <BlockSheet
        isOpen={openSheet === 'block'}
        onClose={() => setOpenSheet(null)}
        user={user}
        onBlocked={onBlocked}
      />
    </>
  );
}
