import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Column, Text } from '@/components/ui';
import { Wordmark } from '@/components/Wordmark';
import { spacing } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { Spotlight } from './components/Spotlight';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const buttonSize = isShortWindow ? 'small' : 'large';

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <View style={[styles.illustration, { paddingTop: insets.top + spacing.xl }]}>
        <Spotlight />
        <Wordmark variant="wordmark" />
      </View>
      <Column gap="xl" style={[styles.introduction, { paddingBottom: insets.bottom + spacing.lg }]}>
        <Column gap="sm">
          <Text variant="overline" color="accent">
            {t('auth.welcome.overline')}
          </Text>
          <Text variant={isShortWindow ? 'title' : 'display'} role="heading">
            {t('auth.welcome.title')}
          </Text>
          <Text variant={isShortWindow ? 'body' : 'lead'} color="secondary">
            {t('auth.welcome.subtitle')}
          </Text>
        </Column>
        <Column>
          <Button
            label={t('auth.createAccount')}
            size={buttonSize}
            onPress={() => router.navigate('/sign-up')}
          />
          <Button
            label={t('auth.signIn')}
            variant="secondary"
            size={buttonSize}
            onPress={() => router.navigate('/sign-in')}
          />
          <Text variant="caption" align="center">
            {t('auth.welcome.ageNote')}
          </Text>
        </Column>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  illustration: { flexGrow: 1, minHeight: 220, paddingHorizontal: spacing.xl },
  introduction: { paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});
