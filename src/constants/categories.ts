import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Coffee from 'lucide-react-native/icons/coffee';
import Drama from 'lucide-react-native/icons/drama';
import Footprints from 'lucide-react-native/icons/footprints';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Music from 'lucide-react-native/icons/music';
import Shapes from 'lucide-react-native/icons/shapes';
import Tent from 'lucide-react-native/icons/tent';
import Tv from 'lucide-react-native/icons/tv';
import type { Category } from '../api/generated';

export const LISTED_CATEGORIES = ['concert', 'theatre', 'standup', 'festival'] as const satisfies Category[];
export const MEETUP_CATEGORIES = [
  'walk',
  'breakfast',
  'match',
  'bookclub',
  'other',
] as const satisfies Category[];
export const CATEGORIES = [...LISTED_CATEGORIES, ...MEETUP_CATEGORIES];

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  concert: Music,
  theatre: Drama,
  standup: MicVocal,
  festival: Tent,
  walk: Footprints,
  breakfast: Coffee,
  match: Tv,
  bookclub: BookOpen,
  other: Shapes,
};
