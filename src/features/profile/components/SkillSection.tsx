import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipMultiSelect, SectionHeading } from '@/components/ui';
import type { ActKind, Skill } from '@/types/api';
import { getSkillOptions } from '@/utils/acts';

interface SkillSectionProps {
  actKind: ActKind;
  /** The selected skills of every act kind. */
  value: readonly Skill[];
  onChange: (skills: Skill[]) => void;
}

const COLLAPSED_SKILL_COUNT = 8;

export function SkillSection({ actKind, value, onChange }: SkillSectionProps): ReactElement {
  const { t } = useTranslation();
  const options = getSkillOptions(actKind);
  const extraOptions = options.slice(COLLAPSED_SKILL_COUNT);
  const [isExpanded, setIsExpanded] = useState(
    extraOptions.length === 0 || extraOptions.some((option) => value.includes(option.value)),
  );

  return (
    <>
      <SectionHeading title={t(`acts.skillQuestions.${actKind}`)} />
      <ChipMultiSelect
        options={isExpanded ? options : options.slice(0, COLLAPSED_SKILL_COUNT)}
        value={value}
        onChange={onChange}
        trailing={
          !isExpanded && (
            <Chip label={t('profile.fields.moreSkills')} onPress={() => setIsExpanded(true)} />
          )
        }
      />
    </>
  );
}
