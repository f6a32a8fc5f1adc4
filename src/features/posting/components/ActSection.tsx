import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActKindSelect } from '@/components/ActKindSelect';
import { SkillSelect } from '@/components/SkillSelect';
import { FormTextField, SectionHeading } from '@/components/ui';
import type { ActKind } from '@/types/api';
import { getSkillLabel } from '@/utils/acts';

import type { JobFormValues } from '../jobSchema';

export function ActSection(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<JobFormValues>();
  const { value: actKind, onChange: setActKind } = useController({
    control,
    name: 'actKind',
  }).field;
  const { value: skill, onChange: setSkill } = useController({ control, name: 'skill' }).field;

  function changeActKind(nextActKind: ActKind): void {
    if (nextActKind !== actKind) setSkill(null);
    setActKind(nextActKind);
  }

  return (
    <>
      <SectionHeading title={t('posting.sections.who')} />
      <ActKindSelect value={actKind} onChange={changeActKind} />
      {actKind && (
        <SkillSelect
          key={actKind}
          // The selected chip may be scrolled out of view.
          label={
            skill ? t('posting.selectedSkill', { skill: getSkillLabel(skill) }) : t('posting.skill')
          }
          actKind={actKind}
          value={skill}
          onChange={setSkill}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('posting.title')}
        placeholder={t('posting.titlePlaceholder')}
        returnKeyType="done"
      />
    </>
  );
}
