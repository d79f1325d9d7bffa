import type { IconName } from '@/components/ui/icon';
import type { ColorName } from '@/constants/theme';
import type { NavigationApp } from '@/lib/directions/directions-links';

export const NAVIGATION_APP_APPEARANCE: Record<
  NavigationApp,
  { icon: IconName; iconColor: ColorName }
> = {
  apple: { icon: 'map', iconColor: 'ebike' },
  google: { icon: 'place', iconColor: 'danger' },
  citymapper: { icon: 'alt-route', iconColor: 'brand' },
  other: { icon: 'apps', iconColor: 'textMuted' },
};
