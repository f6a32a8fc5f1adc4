import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import { colors, radii, spacing, tones } from '@/constants/theme';
import { openExternalUrl } from '@/utils/openExternalUrl';

import { splitLinks } from '../links';

interface BubbleProps {
  variant: 'incoming' | 'outgoing' | 'pending' | 'failed';
  text: string;
  photo?: ReactNode;
  /** The time or the delivery status. */
  footer: ReactNode;
}

export function Bubble({ variant, text, photo, footer }: BubbleProps): ReactElement {
  const textColor = variant === 'outgoing' ? 'onAccent' : 'text';

  return (
    <Column
      gap="none"
      style={[styles.bubble, styles[variant], Boolean(photo) && styles.photoBubble]}
    >
      {photo}
      <Column gap="xxs" style={styles.body}>
        {text ? (
          <Text selectable testID="message-text" color={textColor}>
            {splitLinks(text).map(({ text: segmentText, url }, index) =>
              url ? (
                <Text
                  key={index}
                  role="link"
                  color={textColor}
                  style={styles.link}
                  onPress={() => openExternalUrl(url)}
                >
                  {segmentText}
                </Text>
              ) : (
                segmentText
              ),
            )}
          </Text>
        ) : null}
        <Row gap="xs" justify="flex-end">
          {footer}
        </Row>
      </Column>
    </Column>
  );
}

const ownBubble = { alignSelf: 'flex-end', borderBottomRightRadius: radii.small } as const;
const unsentBubble = { ...ownBubble, borderWidth: 1, borderStyle: 'dashed' } as const;

const styles = StyleSheet.create({
  bubble: { maxWidth: '80%', borderRadius: radii.card, overflow: 'hidden' },
  photoBubble: { width: 240 },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: radii.small,
    backgroundColor: colors.input,
  },
  outgoing: { ...ownBubble, backgroundColor: colors.accent },
  pending: { ...unsentBubble, borderColor: colors.accent, backgroundColor: tones.accent.fill },
  failed: { ...unsentBubble, borderColor: colors.danger, backgroundColor: tones.danger.fill },
  body: {
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingTop: spacing.sm + spacing.xxs,
    paddingBottom: spacing.sm,
  },
  link: { textDecorationLine: 'underline' },
});
