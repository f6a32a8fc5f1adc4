import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FieldButton, FormTextField, SectionHeading, Text } from '@/components/ui';
import { MAX_RECORDING_COUNT, type ProfileValues } from '@/features/profile/schemas';

export function RecordingFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'recordings' });

  return (
    <>
      <SectionHeading title={t('profile.recordings.title')} />
      <Text variant="caption">{t('profile.recordings.hint')}</Text>
      {fields.map((field, index) => (
        <FormTextField
          key={field.id}
          control={control}
          name={`recordings.${index}.url`}
          label={t('profile.recordings.label', { position: index + 1 })}
          placeholder={t('profile.recordings.placeholder')}
          icon={Link}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          trailing={
            <FieldButton
              icon={X}
              accessibilityLabel={t('profile.recordings.remove', { position: index + 1 })}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {fields.length < MAX_RECORDING_COUNT && (
        <Button
          variant="secondary"
          size="small"
          icon={Plus}
          label={t('profile.recordings.add')}
          onPress={() => append({ url: '' })}
        />
      )}
    </>
  );
}
