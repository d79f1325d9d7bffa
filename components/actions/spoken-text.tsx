import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { IconRow } from '@/components/ui/icon-row';
import { Skeleton, SkeletonShape } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useLocalizer } from '@/hooks/use-localizer';

const SKELETON_LINE_COUNT = 3;

interface SpokenTextProps {
  text: string;
  isSpeaking: boolean;
  onRefresh: () => void;
}

/** Shows the first line of `text` as a header, and each further line as a row. */
export function SpokenText({ text, isSpeaking, onRefresh }: SpokenTextProps): ReactNode {
  const { t } = useLocalizer();
  const [header = '', ...lines] = text.split('\n');

  return (
    <Card>
      <IconRow
        icon={isSpeaking ? 'graphic-eq' : 'near-me'}
        iconColor="brand"
        title={header}
        trailing={
          <View className="-mr-2">
            <IconButton
              icon="refresh"
              variant="plain"
              color="textMuted"
              label={t('widgets.refresh')}
              onPress={onRefresh}
            />
          </View>
        }
      />
      {lines.map((line, index) => (
        <Text key={index} selectable className="px-4 py-3.5">
          {line}
        </Text>
      ))}
    </Card>
  );
}

export function SpokenTextSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="gap-6 p-3.5">
        <View className="flex-row items-center gap-3">
          <SkeletonShape className="h-9 w-9" />
          <SkeletonShape className="h-4 w-1/2" />
        </View>
        {Array.from({ length: SKELETON_LINE_COUNT }, (_, index) => (
          <View key={index} className="gap-2">
            <SkeletonShape className="h-4 w-full" />
            <SkeletonShape className="h-4 w-2/3" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
