import { t } from 'i18next';

import { acts } from '@/locales/en/acts';
import type { ActKind, Skill, UserSummary } from '@/types/api';

// The locale file is checked against the API's enums, so its keys are the complete lists.
export const ACT_KINDS = Object.keys(acts.kinds) as ActKind[];
export const SKILLS = Object.keys(acts.skills) as Skill[];

export function getActKindLabel(actKind: ActKind): string {
  return t(`acts.kinds.${actKind}`);
}

export function getSkillLabel(skill: Skill): string {
  return t(`acts.skills.${skill}`);
}

/** Returns those of `skills` that refine one of `actKinds`. */
export function filterSkills(skills: readonly Skill[], actKinds: readonly ActKind[]): Skill[] {
  return skills.filter((skill) => actKinds.some((actKind) => skill.startsWith(`${actKind}_`)));
}

export function getActKindOptions(): { value: ActKind; label: string }[] {
  return ACT_KINDS.map((value) => ({ value, label: getActKindLabel(value) }));
}

export function getSkillOptions(actKind: ActKind): { value: Skill; label: string }[] {
  return filterSkills(SKILLS, [actKind]).map((value) => ({ value, label: getSkillLabel(value) }));
}

/** Lists each act's skills, or the act itself where it has none: "Drums, Percussion, Singer". */
export function formatActs({ actKinds, skills }: Pick<UserSummary, 'actKinds' | 'skills'>): string {
  return actKinds
    .flatMap((actKind) => {
      const skillLabels = filterSkills(skills, [actKind]).map(getSkillLabel);
      return skillLabels.length > 0 ? skillLabels : getActKindLabel(actKind);
    })
    .join(', ');
}
