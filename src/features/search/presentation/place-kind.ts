import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Bus from 'lucide-react-native/icons/bus';
import Church from 'lucide-react-native/icons/church';
import Drama from 'lucide-react-native/icons/drama';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hospital from 'lucide-react-native/icons/hospital';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Palette from 'lucide-react-native/icons/palette';
import Plane from 'lucide-react-native/icons/plane';
import Scale from 'lucide-react-native/icons/scale';
import School from 'lucide-react-native/icons/school';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Store from 'lucide-react-native/icons/store';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Trees from 'lucide-react-native/icons/trees';
import Trophy from 'lucide-react-native/icons/trophy';

import type { Language } from '@/core/i18n/messages';
import type { Place, PlaceKind } from '@/features/transit-data/domain/timetable';

import { placeKindMessages, searchMessages } from '../messages';

const KIND_ICONS: Readonly<Record<PlaceKind, LucideIcon>> = {
  airport: Plane,
  beach: TreePalm,
  bus_terminal: Bus,
  church: Church,
  court: Scale,
  culture: Palette,
  government: Building,
  health: Stethoscope,
  mall: ShoppingBag,
  market: Store,
  museum: Landmark,
  park: Trees,
  school: School,
  square: MapPin,
  stadium: Trophy,
  theatre: Drama,
  university: GraduationCap,
};

export function getPlaceIcon({ category, kind }: Place): LucideIcon {
  return category === 'hospital' ? Hospital : KIND_ICONS[kind];
}

export function formatPlaceKind({ category, kind }: Place, language: Language): string {
  return category === 'hospital'
    ? searchMessages[language].hospital
    : placeKindMessages[language][kind];
}
