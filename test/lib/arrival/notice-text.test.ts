import { updateSettings } from '@/lib/settings/settings';
import {
  BEST_STATION,
  createRide,
  DESTINATION,
  getLastNotification,
  startRide,
} from '@/test/support/arrival-ride';
import { flushPromises } from '@/test/support/test-phone';

it('names the station, its docks and its distance from the destination', async () => {
  const { phone, rideTo } = await startRide();
  await rideTo(390);
  expect(getLastNotification(phone)).toMatchObject({
    title: 'Dock at València, 284',
    body: '3 free docks, 250\u00a0m from Work.',
  });
});

it('adds a backup to a station with few docks', async () => {
  const { phone, rideTo } = await startRide();
  phone.feed.updateStation(BEST_STATION.id, { docks: 1 });
  await rideTo(390);
  expect(getLastNotification(phone).body).toBe(
    '1 free dock, 250\u00a0m from Work. Backup: Provença, 241 (6 free docks).',
  );
});

it('uses the label of a favorite station', async () => {
  const { phone, stores, rideTo } = await startRide();
  stores.favoriteStations.addFavorite(BEST_STATION);
  stores.favoriteStations.renameFavorite(BEST_STATION.id, 'By the bakery');
  await rideTo(390);
  expect(getLastNotification(phone).title).toBe('Dock at By the bakery');
});

it('uses the label of a saved address', async () => {
  const { phone, stores, startWatch, rideTo } = await createRide();
  stores.savedAddresses.addAddress(DESTINATION, null, 'Mum & Dad <3');
  await startWatch();
  await rideTo(390);
  expect(getLastNotification(phone).body).toMatch(/from Mum & Dad <3\.$/);
});

it('gives no distance when the station is the destination', async () => {
  const { phone, startWatch, rideTo } = await createRide();
  await startWatch({ ...BEST_STATION, label: BEST_STATION.name });
  await rideTo(100);
  expect(getLastNotification(phone).body).toBe('3 free docks, at your destination.');
});

it('mentions a minimum above one dock when reporting a shortage', async () => {
  const { phone, stores, startWatch, rideTo } = await createRide();
  updateSettings(stores.settings, { minDocks: 5 });
  await startWatch();
  phone.feed.setFault('zero-docks');
  await rideTo(390);
  expect(getLastNotification(phone).body).toMatch(/Your minimum is 5 free docks\.$/);
});

it('translates the channels and the action when the language changes', async () => {
  const { phone, stores } = await createRide();
  updateSettings(stores.settings, { language: 'fr' });
  await flushPromises();
  expect(phone.arrival.notifier.getState().labels?.directionsAction).toBe('Itinéraire');
});
