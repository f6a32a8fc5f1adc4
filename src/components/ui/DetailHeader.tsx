import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { MAX_ROW_FONT_SCALE } from '@/hooks/useFontScale';
import { goBack } from '@/utils/navigation';

import { Column } from './Column';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { Row } from './Row';
import { Text } from './Text';

export interface DetailHeaderProps {
  title?: string;
  /** Replaces the centered title. */
  headerContent?: ReactNode;
  headerRight?: ReactNode;
  /** Pinned between the title row and the offline banner. */
  subheader?: ReactNode;
  navigationIcon?: 'back' | 'close';
  onBack?: () => void;
  offlineMessage?: string;
}

const navigationIcons = { back: ChevronLeft, close: X };

export function DetailHeader({
  title,
  headerContent,
  headerRight,
  subheader,
  navigationIcon = 'back',
  onBack = goBack,
  offlineMessage,
}: DetailHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column style={styles.header}>
      <Row>
        <IconButton
          icon={navigationIcons[navigationIcon]}
          accessibilityLabel={t(`ui.${navigationIcon}`)}
          onPress={onBack}
        />
        <Column flex>
          {headerContent}
          {title && !headerContent ? (
            <Text
              variant="section"
              maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
              role="heading"
              align="center"
              numberOfLines={1}
            >
              {title}
            </Text>
          ) : null}
        </Column>
        <View style={styles.headerRight}>{headerRight}</View>
      </Row>
      {subheader}
      <OfflineBanner message={offlineMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  headerRight: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
