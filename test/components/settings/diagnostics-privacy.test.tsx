import { act } from '@testing-library/react-native';
import { formatDiagnosticsReport } from '@/lib/diagnostics/format-diagnostics-report';
import { MINUTE_MS } from '@/lib/time';
import {
  ARRIVAL_STATIONS,
  BEST_STATION,
  DESTINATION,
  getPointOnRoute,
  listNoticeKinds,
  UPDATE_INTERVAL_MS,
} from '@/test/support/arrival-ride';
import { pressButton } from '@/test/support/render-app';
import { START_LABEL } from '@/test/support/render-ride';
import { renderSearch } from '@/test/support/search-queries';

const ADDRESS_PARTS = {
  street: 'Carrer de Verdi',
  streetNumber: '32',
  district: 'Gràcia',
  city: 'Barcelona',
  isoCountryCode: 'ES',
};

test('the shared log holds no personal value after a search and a ride', async () => {
  const { phone, stores, typeAndPause, setPhoneState, advanceClock } = await renderSearch({
    stations: ARRIVAL_STATIONS,
  });
  phone.geocoder.setPoints('verdi 32, Barcelona', [DESTINATION]);
  phone.geocoder.setAddressParts(DESTINATION, ADDRESS_PARTS);
  await setPhoneState({ geocoderFault: 'failing' });
  await typeAndPause('verdi');
  await setPhoneState({ geocoderFault: null });
  await typeAndPause('verdi 32');
  await pressButton(/^Carrer de Verdi, 32/);
  act(() => {
    stores.savedAddresses.addAddress(DESTINATION, null, 'Grandma');
    stores.favoriteStations.addFavorite(BEST_STATION);
  });
  await pressButton(START_LABEL);
  await setPhoneState({ riderPoint: getPointOnRoute(300) });
  await advanceClock(UPDATE_INTERVAL_MS);
  phone.feed.setFault('failing');
  await advanceClock(MINUTE_MS);

  const report = formatDiagnosticsReport(
    stores.diagnostics.getState().value,
    stores.services.deviceInfo,
  );

  expect(listNoticeKinds(phone)).toEqual(['suggestion']);
  expect(report).toMatch(/refreshFailed[^]*watchChanged triggered[^]*errorCaught geocoding/);
  const coordinates = [DESTINATION.lat, DESTINATION.lon].map((degrees) =>
    String(degrees).slice(0, 5),
  );
  const stationValues = ARRIVAL_STATIONS.flatMap(({ id, name }) => [id, name]);
  for (const value of [
    'verdi',
    'Grandma',
    'Gràcia',
    'Barcelona',
    ...coordinates,
    ...stationValues,
  ]) {
    expect(report.toLowerCase()).not.toContain(value.toLowerCase());
  }
});
