import type { AppStores } from '@/lib/create-app-stores';
import type { Station } from '@/lib/stations/station';
import { SAMPLE_STATIONS } from '@/test/support/build-station';
import {
  createTestPhone,
  flushPromises,
  launchApp,
  type TestPhone,
} from '@/test/support/test-phone';

export const [FIRST, SECOND, THIRD] = SAMPLE_STATIONS as [Station, Station, Station];

export const getFavorites = (app: AppStores) => app.favoriteStations.getState().favorites;
export const getStationIds = (app: AppStores) =>
  getFavorites(app).map((favorite) => favorite.stationId);

export async function launchWithFavorites(...stations: Station[]) {
  const phone = createTestPhone();
  const app = await launchApp(phone);
  for (const station of stations) app.favoriteStations.addFavorite(station);
  return { phone, app, store: app.favoriteStations };
}

export async function restartApp(phone: TestPhone) {
  await flushPromises();
  return launchApp(phone);
}
