import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActKindMultiSelect } from '@/components/ActKindMultiSelect';
import { FieldError, SectionHeading } from '@/components/ui';
import type { ActKind } from '@/types/api';
import { filterSkills } from '@/utils/acts';

import type { RoleValues } from '../schemas';
import { SkillSection } from './SkillSection';

export function ActFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<RoleValues>();
  const actKinds = useController({ control, name: 'actKinds' });
  const skills = useController({ control, name: 'skills' });

  function changeActKinds(nextActKinds: ActKind[]): void {
    actKinds.field.onChange(nextActKinds);
    skills.field.onChange(filterSkills(skills.field.value, nextActKinds));
  }

  return (
    <>
      <SectionHeading title={t('profile.fields.acts')} />
      <ActKindMultiSelect
        value={actKinds.field.value}
        onChange={changeActKinds}
        error={actKinds.fieldState.error?.message}
      />
      {actKinds.field.value.map((actKind) => (
        <SkillSection
          key={actKind}
          actKind={actKind}
          value={skills.field.value}
          onChange={skills.field.onChange}
        />
      ))}
      <FieldError message={skills.fieldState.error?.message} />
    </>
  );
}
