import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Column, Row, Text } from '@/components/ui';
import { colors, radii, spacing } from '@/constants/theme';

import type { DateTimePickerProps } from './types';

function AndroidPickerDialog(props: DateTimePickerProps): ReactElement {
  // The dialog reopens at its initial value whenever a prop changes, so it is rendered once.
  const [dialog] = useState(() => {
    const { label, onConfirm, ...pickerProps } = props;
    return (
      <NativeDateTimePicker
        {...pickerProps}
        is24Hour={getCalendars()[0].uses24hourClock ?? undefined}
        onValueChange={(_event, date) => onConfirm(date)}
      />
    );
  });
  return dialog;
}

function IosPickerModal({
  label,
  value,
  onConfirm,
  onDismiss,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <Pressable accessible={false} onPress={onDismiss} style={styles.backdrop} />
      <Column
        collapsable={false}
        onAccessibilityEscape={onDismiss}
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}
      >
        <Row style={styles.toolbar}>
          <Button variant="ghost" label={t('ui.cancel')} onPress={onDismiss} />
          <Text variant="section" role="heading" align="center" flex>
            {label}
          </Text>
          <Button variant="link" label={t('ui.done')} onPress={() => onConfirm(selectedDate)} />
        </Row>
        <NativeDateTimePicker
          {...pickerProps}
          display="spinner"
          themeVariant="dark"
          value={selectedDate}
          onValueChange={(_event, date) => setSelectedDate(date)}
          style={styles.picker}
        />
      </Column>
    </Modal>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPickerDialog : IosPickerModal;

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop, opacity: 0.6 },
  panel: {
    marginTop: 'auto',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  toolbar: { paddingTop: spacing.md, paddingHorizontal: spacing.xl },
  picker: { alignSelf: 'center' },
});
