import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Car from 'lucide-react-native/icons/car';
import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plane from 'lucide-react-native/icons/plane';
import Popcorn from 'lucide-react-native/icons/popcorn';
import Shapes from 'lucide-react-native/icons/shapes';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Tag from 'lucide-react-native/icons/tag';
import TramFront from 'lucide-react-native/icons/tram-front';
import Utensils from 'lucide-react-native/icons/utensils';
import { CATEGORY_COLORS as COLORS } from '@/theme/tokens';
import { translate } from './locales';
import type { OwnCategory } from './schema';

export interface ExpenseCategory {
  id: string;
  name: string;
  icon: LucideIcon;
  color: string;
  own?: OwnCategory;
}

export const FALLBACK_CATEGORY_ID = 'other';
const NEUTRAL_COLOR = '#8A8A92';

const BUILT_IN_CATEGORIES = [
  { id: 'food', icon: Utensils, color: COLORS.fitness },
  { id: 'transport', icon: TramFront, color: COLORS.productivity },
  { id: 'shopping', icon: ShoppingBag, color: COLORS.creative },
  { id: 'home', icon: House, color: COLORS.utilities },
  { id: 'health', icon: HeartPulse, color: COLORS.health },
  { id: 'fun', icon: Popcorn, color: COLORS.ai },
  { id: 'travel', icon: Plane, color: COLORS.travel },
  { id: FALLBACK_CATEGORY_ID, icon: Shapes, color: NEUTRAL_COLOR },
] as const;

export const OWN_CATEGORY_ICONS = {
  tag: { icon: Tag, color: COLORS.finance },
  coffee: { icon: Coffee, color: COLORS.learning },
  gift: { icon: Gift, color: COLORS.media },
  pet: { icon: PawPrint, color: COLORS.sensors },
  child: { icon: Baby, color: '#E0679B' },
  car: { icon: Car, color: '#5B8DB8' },
  sport: { icon: Dumbbell, color: '#B5713F' },
  study: { icon: GraduationCap, color: '#8F7FD8' },
};

export type OwnCategoryIcon = keyof typeof OWN_CATEGORY_ICONS;

export function buildCategories(
  ownCategories: OwnCategory[],
): ExpenseCategory[] {
  return [
    ...BUILT_IN_CATEGORIES.map(category => ({
      ...category,
      name: translate(`categories.${category.id}`),
    })),
    ...ownCategories.map(own => ({
      id: own.id,
      name: own.name,
      ...OWN_CATEGORY_ICONS[own.icon as OwnCategoryIcon],
      own,
    })),
  ];
}

export function findCategory(
  categories: ExpenseCategory[],
  id: string,
): ExpenseCategory {
  return (
    categories.find(category => category.id === id) ??
    findCategory(categories, FALLBACK_CATEGORY_ID)
  );
}
