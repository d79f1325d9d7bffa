import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/icon-tile';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useLocalizer } from '@/hooks/use-localizer';
import { useSetting } from '@/hooks/use-setting';

export function WidgetModeRow(): ReactNode {
  const { t } = useLocalizer();
  const [widgetMode, setWidgetMode] = useSetting('widgetMode');

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2 py-2 pl-3.5 pr-2">
      <View className="shrink grow flex-row items-center gap-3">
        <IconTile name="widgets" color="dock" />
        <Text variant="row" className="shrink">
          {t('settings.widget.show')}
        </Text>
      </View>
      <View className="shrink grow">
        <SegmentedControl
          options={[
            { value: 'bikes', label: t('stations.mode.bikes') },
            { value: 'docks', label: t('stations.mode.docks') },
          ]}
          value={widgetMode}
          onChange={setWidgetMode}
        />
      </View>
    </View>
  );
}
