import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, DetailScreen, DiscardSheet, FormTextField, SectionHeading } from '@/components/ui';
import { DisplayNameField } from '@/features/profile/components/DisplayNameField';
import { RoleFields } from '@/features/profile/components/RoleFields';
import { profileSchema } from '@/features/profile/schemas';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { ProfilePhotoEditor } from './components/ProfilePhotoEditor';
import { RecordingFields } from './components/RecordingFields';
import { useSettingsForm } from './hooks/useSettingsForm';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { displayName, bio, recordingUrls, roles, actKinds, skills } = useCurrentUser();
  const { form, guard, submit, isSubmitting } = useSettingsForm({
    schema: profileSchema,
    defaultValues: {
      displayName,
      bio,
      roles,
      actKinds,
      skills,
      recordings: recordingUrls.map((url) => ({ url })),
    },
    savedMessage: t('profile.saved'),
  });

  return (
    <DetailScreen
      title={t('profile.edit')}
      footer={<Button label={t('ui.save')} isBusy={isSubmitting} onPress={submit} />}
    >
      <ProfilePhotoEditor />
      <FormProvider {...form}>
        <DisplayNameField />
        <FormTextField
          control={form.control}
          name="bio"
          label={t('profile.fields.bio')}
          placeholder={t('profile.fields.bioPlaceholder')}
          multiline
        />
        <RecordingFields />
        <SectionHeading title={t('profile.fields.roles')} />
        <RoleFields />
      </FormProvider>
      <DiscardSheet guard={guard} />
    </DetailScreen>
  );
}
