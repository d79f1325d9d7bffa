// Hermes has no Intl.PluralRules, which i18next needs for French and other plural forms.
import 'intl-pluralrules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { AppRoot } from '@/components/app/app-root';
import { createAppStores } from '@/lib/create-app-stores';
import { axiosFeedTransport } from '@/lib/gbfs/axios-feed-transport';
import { systemClock } from '@/lib/system-clock';
import { createConnectivity } from '@/platform/connectivity';
import { deviceInfo } from '@/platform/device-info';
import { externalApps } from '@/platform/external-apps';
import { geocoder } from '@/platform/geocoder';
import { haptics } from '@/platform/haptics';
import { incomingLinks } from '@/platform/incoming-links';
import { createLifecycle } from '@/platform/lifecycle';
import { locationProvider } from '@/platform/location-provider';
import { locationTasks } from '@/platform/location-tasks';
import { getMapPrimitives } from '@/platform/map-primitives';
import { createNotifier } from '@/platform/notifier';
import { speech } from '@/platform/speech';
import { systemShortcuts } from '@/platform/system-shortcuts';
import { createWidgetHost } from '@/platform/widget-host';
import { createWidgetTaskHandler } from '@/widgets/android/widget-task-handler';

// The system also starts this file without a screen, for a location event or a widget update.
// Creating the stores defines the background tasks, so it happens here and not in a component.
const stores = createAppStores({
  clock: systemClock,
  storage: AsyncStorage,
  lifecycle: createLifecycle(),
  connectivity: createConnectivity(),
  deviceInfo,
  externalApps,
  haptics,
  feedTransport: axiosFeedTransport,
  location: locationProvider,
  geocoder,
  notifier: createNotifier(),
  locationTasks,
  widgetHost: createWidgetHost(systemClock),
  incomingLinks,
  speech,
  systemShortcuts,
  createUuid: randomUUID,
});
const mapPrimitives = getMapPrimitives();

registerWidgetTaskHandler(createWidgetTaskHandler(stores));
registerRootComponent(() => createElement(AppRoot, { stores, mapPrimitives }));
