import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { Column, FieldError, IconButton, Row } from '@/components/ui';
import { colors, radii, sizes, spacing, typography } from '@/constants/theme';
import { PhotoSourceSheet } from '@/features/photos/components/PhotoSourceSheet';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDisclosure } from '@/hooks/useDisclosure';
import { MAX_FONT_SCALE } from '@/hooks/useFontScale';
import { useDependencies } from '@/lib/dependencies';
import { EMPTY_DRAFT, updateDraft, useDraftStore } from '@/stores/draftStore';
import { enqueueMessage } from '@/stores/outboxStore';
import { longTextSchema } from '@/utils/schemas';

import { DraftPhoto } from './DraftPhoto';

interface ComposerProps {
  threadId: string;
  onSend: () => void;
}

/** The only subscriber to the draft on its screen, so typing renders no message. */
export function Composer({ threadId, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const { photoStore } = useDependencies();
  const senderId = useCurrentUser().id;
  const photoSheet = useDisclosure();
  const { text, photo } = useDraftStore((state) => state.drafts[threadId] ?? EMPTY_DRAFT);
  const errorMessage = longTextSchema.safeParse(text).error?.issues[0]?.message;
  const canSend = !errorMessage && Boolean(text.trim() || photo);

  function sendDraft(): void {
    enqueueMessage({ threadId, senderId, text: text.trim(), photo });
    updateDraft(threadId, EMPTY_DRAFT);
    onSend();
  }

  return (
    <Column gap="sm">
      {photo && (
        <DraftPhoto photo={photo} onRemove={() => updateDraft(threadId, { photo: undefined })} />
      )}
      <FieldError message={errorMessage} />
      <Row gap="sm" align="flex-end">
        <IconButton
          icon={ImageIcon}
          accessibilityLabel={t('chat.addPhoto')}
          onPress={photoSheet.open}
        />
        <TextInput
          multiline
          value={text}
          onChangeText={(nextText) => updateDraft(threadId, { text: nextText })}
          accessibilityLabel={t('chat.message')}
          accessibilityHint={errorMessage}
          placeholder={t('chat.message')}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          variant="accent"
          accessibilityLabel={t('chat.send')}
          disabled={!canSend}
          onPress={sendDraft}
        />
      </Row>
      <PhotoSourceSheet
        isOpen={photoSheet.isOpen}
        onClose={photoSheet.close}
        onPick={(pickedPhoto) => {
          photoStore.savePhoto(pickedPhoto);
          updateDraft(threadId, { photo: pickedPhoto });
        }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 128,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm + spacing.xxs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.input,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
