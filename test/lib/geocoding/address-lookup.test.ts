import { NETWORKS } from '@/constants/networks';
import { offsetPoint } from '@/lib/geo/geo-point';
import { createAddressLookup } from '@/lib/geocoding/address-lookup';
import { SECOND_MS } from '@/lib/time';
import { CITY_CENTER, getPointFromCenter } from '@/test/support/build-station';
import { createTestPhone, launchApp } from '@/test/support/test-phone';

async function launchLookup() {
  const phone = createTestPhone();
  const stores = await launchApp(phone);

  async function searchTitles(query: string) {
    const matches = await stores.addressLookup.searchAddresses(query);
    return matches.map(({ address }) => address.title);
  }

  return { phone, stores, geocoder: phone.geocoder, lookup: stores.addressLookup, searchTitles };
}

describe('searchAddresses', () => {
  test('labels a match by reverse geocoding', async () => {
    const { lookup } = await launchLookup();
    expect(await lookup.searchAddresses('passeig de gracia 60')).toMatchObject([
      { address: { title: 'Passeig de Gràcia, 60', locality: 'Eixample, Barcelona' } },
    ]);
  });

  test.each(NETWORKS)('finds an address again by its title in $city', async (network) => {
    const { stores, lookup, searchTitles } = await launchLookup();
    stores.network.selectNetwork(network);
    const address = await lookup.findAddress(offsetPoint(network.center, 200, 90));
    expect(await searchTitles(address!.title)).toEqual([address!.title]);
  });

  test('rejects a match in another city', async () => {
    const { searchTitles } = await launchLookup();
    expect(await searchTitles('rivoli 12')).toEqual([]);
  });

  test('rejects the position of the city, which answers unrecognized text', async () => {
    const { searchTitles } = await launchLookup();
    expect(await searchTitles('qwerty')).toEqual([]);
  });

  test('repeats the query without the city to find a suburb', async () => {
    const { geocoder, lookup } = await launchLookup();
    const point = getPointFromCenter(9000);
    geocoder.setPoints('Mar 5, Badalona', [point]);
    expect(await lookup.searchAddresses('Mar 5, Badalona')).toMatchObject([{ point }]);
  });

  test('keeps the three most central matches', async () => {
    const { geocoder, lookup } = await launchLookup();
    const points = [160, 320, 480, 640].map((distanceM) => getPointFromCenter(distanceM));
    geocoder.setPoints('major, Barcelona', [...points].reverse());
    const matches = await lookup.searchAddresses('major');
    expect(matches.map(({ point }) => point)).toEqual(points.slice(0, 3));
  });

  test('merges matches that have the same label', async () => {
    const { geocoder, searchTitles } = await launchLookup();
    geocoder.setPoints('gracia, Barcelona', [CITY_CENTER, getPointFromCenter(5)]);
    expect(await searchTitles('gracia')).toHaveLength(1);
  });

  test('uses the query as the title of a match without a label', async () => {
    const { geocoder, searchTitles } = await launchLookup();
    geocoder.setPoints('Moll Nord, Barcelona', [CITY_CENTER]);
    geocoder.setAddressParts(CITY_CENTER, null);
    expect(await searchTitles('Moll Nord')).toEqual(['Moll Nord']);
  });

  test('uses the landmark as the title when the query names it', async () => {
    const { geocoder, lookup } = await launchLookup();
    geocoder.setPoints('sagrada familia, Barcelona', [CITY_CENTER]);
    geocoder.setAddressParts(CITY_CENTER, {
      name: 'Sagrada Família',
      street: 'Carrer de Mallorca',
      city: 'Barcelona',
    });
    expect(await lookup.searchAddresses('sagrada familia')).toMatchObject([
      { address: { title: 'Sagrada Família', locality: 'Carrer de Mallorca, Barcelona' } },
    ]);
  });

  test('answers a repeated query from the cache', async () => {
    const { phone, searchTitles } = await launchLookup();
    await searchTitles('mallorca 20');
    phone.state.setState({ geocoderFault: 'failing' });
    expect(await searchTitles('Mallorca 20')).toEqual(['Carrer de Mallorca, 20']);
  });
});

describe('findAddress', () => {
  test('shares one request between concurrent calls', async () => {
    const { geocoder, lookup } = await launchLookup();
    await Promise.all([lookup.findAddress(CITY_CENTER), lookup.findAddress({ ...CITY_CENTER })]);
    expect(geocoder.reverseGeocodedPoints).toHaveLength(1);
  });

  test('resolves null for a point without an address', async () => {
    const { lookup } = await launchLookup();
    expect(await lookup.findAddress({ lat: 0, lon: 0 })).toBeNull();
  });

  test('records a failure in the diagnostics log', async () => {
    const { phone, stores, lookup } = await launchLookup();
    const recordError = jest.spyOn(stores.diagnostics, 'recordError');
    phone.state.setState({ geocoderFault: 'failing' });
    await expect(lookup.findAddress(CITY_CENTER)).rejects.toThrow();
    expect(recordError).toHaveBeenCalledWith('geocoding', expect.any(Error));
  });

  test('rejects when the geocoder does not reply within 10 seconds', async () => {
    const { phone, stores } = await launchLookup();
    const waitForever = () => new Promise<never>(() => {});
    const geocoder = { geocode: waitForever, reverseGeocode: waitForever };
    const lookup = createAddressLookup({ ...stores, services: { ...stores.services, geocoder } });
    const assertion = expect(lookup.findAddress(CITY_CENTER)).rejects.toThrow('did not reply');
    await phone.clock.advance(10 * SECOND_MS);
    await assertion;
  });
});
