import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { TintedView } from './tinted-view';

export function IconTile({ name, color }: { name: IconName; color: ColorName }): ReactNode {
  return (
    <TintedView color={color} className="h-9 w-9 items-center justify-center rounded-tile">
      <Icon name={name} size={20} color={color} />
    </TintedView>
  );
}
