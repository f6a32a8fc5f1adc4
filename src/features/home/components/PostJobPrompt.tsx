import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, IconTile, Row, Text } from '@/components/ui';

const STEPS = [
  { name: 'post', icon: Megaphone, tone: 'accent' },
  { name: 'choose', icon: Users, tone: 'info' },
  { name: 'pay', icon: ShieldCheck, tone: 'success' },
] as const;

export function PostJobPrompt({ isFirstJob }: { isFirstJob: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="highlighted" gap="lg">
      <Column gap="sm">
        <Text variant="overline" color="accent">
          {t('home.prompt.overline')}
        </Text>
        <Text variant={isFirstJob ? 'title' : 'heading'} role="heading">
          {t(isFirstJob ? 'home.prompt.firstJobTitle' : 'home.prompt.title')}
        </Text>
        {!isFirstJob && <Text color="secondary">{t('home.prompt.message')}</Text>}
      </Column>
      {isFirstJob &&
        STEPS.map(({ name, icon, tone }) => (
          <Row key={name}>
            <IconTile icon={icon} tone={tone} />
            <Column gap="none" flex>
              <Text variant="bodyStrong">{t(`home.prompt.steps.${name}.title`)}</Text>
              <Text variant="caption">{t(`home.prompt.steps.${name}.text`)}</Text>
            </Column>
          </Row>
        ))}
      <Button
        size="small"
        label={t('home.prompt.action')}
        onPress={() => router.navigate('/jobs/new')}
      />
    </Card>
  );
}
