import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field, Row, Text } from '@/components/ui';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { colors, spacing } from '@/constants/theme';

import { CODE_LENGTH } from '../schemas';

interface CodeFieldProps {
  hint?: string;
  onComplete: () => void;
}

/** One invisible input lies over the six boxes, so that paste and SMS autofill fill them all. */
export function CodeField({ hint, onComplete }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<{ code: string }>({ name: 'code' });
  const [isFocused, setIsFocused] = useState(false);

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    // Digits that overflow the boxes, typed or pasted after a wrong code, start a new code.
    const startIndex = digits.length > CODE_LENGTH ? field.value.length : 0;
    const code = digits.slice(startIndex, startIndex + CODE_LENGTH);
    if (code === field.value) return;
    field.onChange(code);
    if (code.length === CODE_LENGTH) onComplete();
  }

  return (
    <Field label={t('auth.code.label')} hint={hint} error={fieldState.error?.message}>
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                sharedStyles.inputFrame,
                styles.box,
                fieldState.invalid && sharedStyles.invalidInputFrame,
                isFocused && index === field.value.length && styles.activeBox,
              ]}
            >
              <Text variant="title">{field.value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          accessibilityLabel={t('auth.code.label')}
          value={field.value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          keyboardAppearance="dark"
          autoComplete="one-time-code"
          textContentType="oneTimeCode"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: 60, justifyContent: 'center', paddingHorizontal: spacing.none },
  activeBox: { borderColor: colors.secondary },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.input },
});
