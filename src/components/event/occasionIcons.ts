import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Flower from 'lucide-react-native/icons/flower-2';
import Gem from 'lucide-react-native/icons/gem';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Mail from 'lucide-react-native/icons/mail';
import Utensils from 'lucide-react-native/icons/utensils';

import type { OccasionType } from '@/lib/event/Event';

export const OCCASION_ICONS: Record<OccasionType, LucideIcon> = {
  wedding: Gem,
  engagement: Flower,
  aqeeqah: Baby,
  graduation: GraduationCap,
  dinner: Utensils,
  other: Mail,
};
