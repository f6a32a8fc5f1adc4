import type { ReactElement } from 'react';

import { ChipSelect, type ChipSelectProps } from '@/components/ui';
import type { ActKind, Skill } from '@/types/api';
import { getSkillOptions } from '@/utils/acts';

interface SkillSelectProps extends Omit<ChipSelectProps<Skill>, 'options' | 'onChange'> {
  actKind: ActKind;
  /** Receives null when the selected skill is pressed again. */
  onChange: (skill: Skill | null) => void;
}

export function SkillSelect({ actKind, onChange, ...selectProps }: SkillSelectProps): ReactElement {
  return (
    <ChipSelect
      layout="scroll"
      options={getSkillOptions(actKind)}
      onChange={(skill) => onChange(skill === selectProps.value ? null : skill)}
      {...selectProps}
    />
  );
}
