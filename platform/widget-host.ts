import { ExtensionStorage } from '@bacons/apple-targets';
import { Platform } from 'react-native';
import { requestWidgetUpdate } from 'react-native-android-widget';
import widgetConstants from '@/constants/widget.json';
import type { Clock } from '@/lib/services';
import { buildWidgetContent } from '@/lib/widgets/widget-content';
import type { WidgetHost } from '@/lib/widgets/widget-services';
import { renderWidgetTrees } from '@/widgets/android/render-widget';
import { appGroupStorage } from './app-group-storage';

function createAndroidWidgetHost(clock: Clock): WidgetHost {
  return {
    publishSnapshot: (snapshot) =>
      requestWidgetUpdate({
        widgetName: widgetConstants.androidWidgetName,
        renderWidget: (widgetInfo) =>
          renderWidgetTrees(buildWidgetContent(snapshot, clock.getNow()), widgetInfo),
      }),
  };
}

function createIosWidgetHost(): WidgetHost {
  return {
    async publishSnapshot(snapshot) {
      appGroupStorage.set(widgetConstants.iosSnapshotKey, JSON.stringify(snapshot));
      ExtensionStorage.reloadWidget();
    },
  };
}

export function createWidgetHost(clock: Clock): WidgetHost {
  return Platform.OS === 'android' ? createAndroidWidgetHost(clock) : createIosWidgetHost();
}
