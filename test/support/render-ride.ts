import { act } from '@testing-library/react-native';
import {
  ARRIVAL_STATIONS,
  DESTINATION,
  getLastNotification,
  getPointOnRoute,
  UPDATE_INTERVAL_MS,
} from './arrival-ride';
import { longPressMap } from './map-queries';
import { pressButton, renderApp, settleApp } from './render-app';

export const START_LABEL = 'Start monitored route';

/** Renders Map with Point Sheet open on `DESTINATION`, which is saved under its label. */
export async function renderPointSheet(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ stations: ARRIVAL_STATIONS, ...options });
  act(() => void app.stores.savedAddresses.addAddress(DESTINATION, null, DESTINATION.label));
  await longPressMap(DESTINATION);
  return app;
}

/** Renders Map with a monitored route to `DESTINATION` running. */
export async function renderRide() {
  const app = await renderPointSheet();
  await pressButton(START_LABEL);
  return {
    ...app,
    async rideTo(distanceM: number) {
      await app.setPhoneState({ riderPoint: getPointOnRoute(distanceM) });
      await app.advanceClock(UPDATE_INTERVAL_MS);
    },
    async tapNotification() {
      act(() => app.phone.arrival.notifier.tapNotification(getLastNotification(app.phone).id));
      await settleApp();
    },
  };
}
