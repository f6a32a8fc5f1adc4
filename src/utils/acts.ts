import { t } from '@/lib/i18n';
import {
  actKindValues,
  skillValues,
  type ActKind,
  type Skill,
  type UserSummary,
} from '@/types/api';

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
  return actKindValues.map((value) => ({ value, label: getActKindLabel(value) }));
}

export function getSkillOptions(actKind: ActKind): { value: Skill; label: string }[] {
  return filterSkills(skillValues, [actKind]).map((value) => ({
    value,
    label: getSkillLabel(value),
  }));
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
