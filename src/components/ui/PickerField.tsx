import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useDependencies } from '@/lib/dependencies';

import { Field, type FieldProps } from './Field';
import { FieldButton } from './FieldButton';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { sharedStyles } from './sharedStyles';
import { Text } from './Text';

export interface PickerFieldBaseProps extends FieldProps {
  label: string;
  placeholder?: string;
  /** Marks the frame invalid when the message is shown elsewhere. */
  isInvalid?: boolean;
  onClear?: () => void;
}

interface PickerFieldProps extends PickerFieldBaseProps {
  icon: LucideIcon;
  valueLabel: string;
  picker: { mode: 'date' | 'time'; value: Date; minimumDate?: Date; maximumDate?: Date };
  onPick: (date: Date) => void;
}

/** A field that opens the platform's date or time picker. */
export function PickerField({
  icon,
  valueLabel,
  placeholder,
  picker,
  onPick,
  onClear,
  isInvalid,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDependencies();
  const dialog = useDisclosure();
  const { label, error } = fieldProps;

  return (
    <Field {...fieldProps}>
      <View
        style={[
          sharedStyles.inputFrame,
          (isInvalid || Boolean(error)) && sharedStyles.invalidInputFrame,
        ]}
      >
        <Pressable
          accessibilityLabel={label}
          accessibilityValue={{ text: valueLabel || placeholder }}
          onPress={() => {
            Keyboard.dismiss();
            dialog.open();
          }}
          style={styles.trigger}
        >
          <Icon icon={icon} size={18} color="muted" />
          <Text variant="input" color={valueLabel ? 'text' : 'muted'} flex>
            {valueLabel || placeholder}
          </Text>
        </Pressable>
        {onClear && valueLabel ? (
          <FieldButton
            icon={X}
            accessibilityLabel={t('ui.clearField', { label })}
            onPress={onClear}
          />
        ) : null}
        {dialog.isOpen && (
          <DateTimePicker
            {...picker}
            label={label}
            onDismiss={dialog.close}
            onConfirm={(date) => {
              dialog.close();
              onPick(date);
            }}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  trigger: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
});
