import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, spacing, typography } from '@/constants/theme';
import { MAX_FONT_SCALE } from '@/hooks/useFontScale';

import { IsInSheetContext } from './contexts';
import { Field, type FieldProps } from './Field';
import { FieldButton } from './FieldButton';
import { Icon } from './Icon';
import { sharedStyles } from './sharedStyles';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  label: string;
  icon?: LucideIcon;
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  flex,
  icon,
  prefix,
  suffix,
  trailing,
  isPassword = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = use(IsInSheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;

  return (
    <Field label={label} hint={hint} error={error} flex={flex}>
      <View
        style={[
          sharedStyles.inputFrame,
          isFocused && styles.focusedFrame,
          Boolean(error) && sharedStyles.invalidInputFrame,
        ]}
      >
        {icon && <Icon icon={icon} size={18} color="muted" />}
        {prefix ? (
          <Text variant="input" color="muted">
            {prefix}
          </Text>
        ) : null}
        <Input
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {suffix ? <Text variant="caption">{suffix}</Text> : null}
        {isPassword && (
          <FieldButton
            icon={isRevealed ? EyeOff : Eye}
            accessibilityLabel={t(isRevealed ? 'ui.hidePassword' : 'ui.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  focusedFrame: { borderColor: colors.secondary },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.none,
    paddingVertical: spacing.md,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
});
