import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { Column, Text } from '@/components/ui';
import { AvatarPicker } from '@/features/profile/components/AvatarPicker';
import type { LocalPhoto } from '@/lib/device/types';
import { formatActs } from '@/utils/acts';
import { joinDetails } from '@/utils/text';

import type { SignUpValues } from '../signUpSchema';

interface PhotoStepProps {
  photo: LocalPhoto | null;
  onChange: (photo: LocalPhoto | null) => void;
}

export function PhotoStep({ photo, onChange }: PhotoStepProps): ReactElement {
  const values = useFormContext<SignUpValues>().getValues();
  const { displayName, roles, town } = values;

  return (
    <Column justify="center" gap="xl" flex>
      <AvatarPicker
        user={{ id: '', displayName }}
        size={152}
        localUri={photo?.uri}
        onPick={onChange}
        onRemove={() => onChange(null)}
      />
      <Column gap="xs">
        <Text variant="heading" align="center">
          {displayName}
        </Text>
        <Text color="secondary" align="center">
          {joinDetails([roles.includes('performer') && formatActs(values), town?.name])}
        </Text>
      </Column>
    </Column>
  );
}
