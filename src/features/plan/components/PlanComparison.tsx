import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, Row, RowGroup, Text } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import type { PlanLimit } from '@/types/api';
import { joinDetails } from '@/utils/text';

function LimitRow({ limit }: { limit: PlanLimit }): ReactElement {
  const { t } = useTranslation();
  const name = t(`plan.limits.${limit.name}.name`);
  const isProOnly = limit.freeLimit === 0;
  const usage = !isProOnly && limit.usage > 0 && t('plan.usage', { count: limit.usage });
  const comparison = t('plan.comparisonLabel', {
    name,
    free: isProOnly ? t('plan.excluded') : limit.freeLimit,
    pro: t(isProOnly ? 'plan.included' : 'plan.noLimit'),
  });

  return (
    <Row
      accessible
      role="group"
      accessibilityLabel={joinDetails([comparison, usage])}
      gap="none"
      style={styles.row}
    >
      <Column gap="none" flex>
        <Text>{name}</Text>
        {usage ? <Text variant="caption">{usage}</Text> : null}
      </Column>
      <View style={styles.freeCell}>
        {isProOnly ? (
          <Icon icon={Minus} size={14} />
        ) : (
          <Text color="secondary">{limit.freeLimit}</Text>
        )}
      </View>
      <View style={styles.proCell}>
        {isProOnly ? (
          <Icon icon={Check} color="accent" />
        ) : (
          <Text variant="bodyStrong" color="accent" align="center">
            {t('plan.noLimit')}
          </Text>
        )}
      </View>
    </Row>
  );
}

export function PlanComparison({ limits }: { limits: PlanLimit[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <RowGroup>
      <Row aria-hidden gap="none" justify="flex-end" style={styles.header}>
        <View style={styles.freeCell}>
          <Text variant="overline">{t('plan.free')}</Text>
        </View>
        <View style={styles.proCell}>
          <Text variant="overline" color="accent">
            {t('plan.pro')}
          </Text>
        </View>
      </Row>
      {limits.map((limit) => (
        <LimitRow key={limit.name} limit={limit} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md },
  row: { minHeight: sizes.input },
  freeCell: { minWidth: '18%', alignItems: 'center' },
  proCell: { width: '26%', alignItems: 'center' },
});
