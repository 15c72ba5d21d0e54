import Bath from 'lucide-react-native/icons/bath';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Pill from 'lucide-react-native/icons/pill';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ComponentProps, ReactNode } from 'react';
import { SHOP_CATEGORIES, type Shop, type ShopCategory } from '../../domain/benefits/shop';
import { IconTile } from '../ui/IconTile';

const CATEGORY_STYLES: Record<ShopCategory | 'other', ComponentProps<typeof IconTile>> = {
  food: { icon: Utensils, color: 'pink' },
  shopping: { icon: ShoppingBag, color: 'points' },
  bath: { icon: Bath, color: 'blue' },
  sports: { icon: Dumbbell, color: 'cyan' },
  health: { icon: Pill, color: 'primary' },
  leisure: { icon: Ticket, color: 'purple' },
  other: { icon: Store, color: 'onSurfaceVariant' },
};

export function ShopIcon({ shop }: { shop: Shop }): ReactNode {
  const category = SHOP_CATEGORIES.find((candidate) => candidate === shop.category);
  return <IconTile {...CATEGORY_STYLES[category ?? 'other']} />;
}
