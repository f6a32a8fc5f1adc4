import type { LucideIcon } from 'lucide-react-native';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Drama from 'lucide-react-native/icons/drama';
import Drum from 'lucide-react-native/icons/drum';
import Footprints from 'lucide-react-native/icons/footprints';
import Guitar from 'lucide-react-native/icons/guitar';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Music from 'lucide-react-native/icons/music';
import Piano from 'lucide-react-native/icons/piano';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { ActKind, Skill } from '@/types/api';

import type { Tone } from './theme';

export const actKindVisuals: Record<ActKind, { icon: LucideIcon; tone: Tone }> = {
  musician: { icon: Music, tone: 'accent' },
  singer: { icon: MicVocal, tone: 'success' },
  band: { icon: Guitar, tone: 'accent' },
  dj: { icon: Disc3, tone: 'info' },
  dancer: { icon: Footprints, tone: 'danger' },
  comedian: { icon: Drama, tone: 'warning' },
  host: { icon: Megaphone, tone: 'info' },
  crew: { icon: SlidersVertical, tone: 'warning' },
  other: { icon: Sparkles, tone: 'neutral' },
};

const skillIcons: Partial<Record<Skill, LucideIcon>> = {
  musician_drums: Drum,
  musician_percussion: Drum,
  musician_bass: Guitar,
  musician_guitar: Guitar,
  musician_keys: Piano,
  musician_organ: Piano,
};

export function getActIcon(actKind: ActKind, skill?: Skill): LucideIcon {
  return (skill && skillIcons[skill]) ?? actKindVisuals[actKind].icon;
}
