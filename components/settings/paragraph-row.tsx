import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/theme';

interface ParagraphRowProps {
  icon: IconName;
  color: ColorName;
  title: string;
  body: string;
}

/** A `Card` row with a few sentences of explanation. */
export function ParagraphRow({ icon, color, title, body }: ParagraphRowProps): ReactNode {
  return (
    <View accessible className="flex-row gap-3 p-3.5">
      <IconTile name={icon} color={color} />
      <View className="flex-1 gap-0.5">
        <Text variant="row">{title}</Text>
        <Text color="textMuted">{body}</Text>
      </View>
    </View>
  );
}
