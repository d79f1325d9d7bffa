import { ADDRESS_DEBOUNCE_MS, createSearchSession } from '@/lib/search/search-session';
import { MINUTE_MS } from '@/lib/time';
import { PARIS } from '@/test/support/networks';
import {
  createTestPhone,
  flushPromises,
  launchApp,
  type TestPhoneOptions,
} from '@/test/support/test-phone';

async function startSession(options?: TestPhoneOptions) {
  const phone = createTestPhone(options);
  const stores = await launchApp(phone);
  const session = createSearchSession(stores);
  const stopSession = session.start();

  async function typeAndPause(input: string) {
    session.setInput(input);
    await phone.clock.advance(ADDRESS_DEBOUNCE_MS);
  }

  const getSearch = () => session.getState().addressSearch;
  return { phone, stores, session, stopSession, typeAndPause, getSearch };
}

const buildCompleteSearch = (title: string) => ({
  status: 'complete',
  matches: [{ address: { title } }],
});

test('geocodes only the text at which typing pauses', async () => {
  const { phone, session, typeAndPause } = await startSession();
  session.setInput('mallo');
  await phone.clock.advance(ADDRESS_DEBOUNCE_MS - 1);
  await typeAndPause('mallorca 20');
  expect(phone.geocoder.geocodedQueries).toEqual(['Barcelona', 'mallorca 20, Barcelona']);
});

test('geocodes on submit without a pause', async () => {
  const { session, getSearch } = await startSession();
  session.setInput('mallorca 20');
  session.submitQuery();
  await flushPromises();
  expect(getSearch()).toMatchObject(buildCompleteSearch('Carrer de Mallorca, 20'));
});

test.each(['218', '#218', 'ma'])('does not geocode "%s" after a pause', async (input) => {
  const { phone, typeAndPause } = await startSession();
  await typeAndPause(input);
  expect(phone.geocoder.geocodedQueries).toEqual([]);
});

test('keeps the matches when only a trailing space is typed', async () => {
  const { session, typeAndPause, getSearch } = await startSession();
  await typeAndPause('mallorca');
  session.setInput('mallorca ');
  expect(getSearch().status).toBe('complete');
});

describe('a late reply', () => {
  async function startSlowSearch() {
    const context = await startSession();
    await context.typeAndPause('provenca');
    context.phone.state.setState({ geocoderFault: 'slow' });
    await context.typeAndPause('mallorca 20');
    context.phone.state.setState({ geocoderFault: null });
    return context;
  }

  test('does not replace a newer one', async () => {
    const { phone, typeAndPause, getSearch } = await startSlowSearch();
    await typeAndPause('balmes 30');
    await phone.clock.advance(MINUTE_MS);
    expect(getSearch()).toMatchObject(buildCompleteSearch('Carrer de Balmes, 30'));
  });

  test('is ignored after the input is cleared', async () => {
    const { phone, session, getSearch } = await startSlowSearch();
    session.setInput('');
    await phone.clock.advance(MINUTE_MS);
    expect(getSearch().status).toBe('idle');
  });
});

test('sends no request once the session has stopped', async () => {
  const { phone, session, stopSession } = await startSession();
  session.setInput('mallorca 20');
  stopSession();
  await phone.clock.advance(ADDRESS_DEBOUNCE_MS);
  expect(phone.geocoder.geocodedQueries).toEqual([]);
});

test('resumes an offline search when the connection returns', async () => {
  const { phone, typeAndPause, getSearch } = await startSession({ isConnected: false });
  await typeAndPause('mallorca 20');
  expect(getSearch().status).toBe('offline');
  phone.state.setState({ isConnected: true });
  await phone.clock.advance(ADDRESS_DEBOUNCE_MS);
  expect(getSearch().status).toBe('complete');
});

test('reports offline, not a failure, when the connection drops before the request', async () => {
  const { phone, session, getSearch } = await startSession();
  session.setInput('mallorca 20');
  session.submitQuery();
  phone.state.setState({ isConnected: false });
  await flushPromises();
  expect(getSearch().status).toBe('offline');
});

test.each([
  ['android', 'needsPermission'],
  ['ios', 'complete'],
] as const)('without location permission, the status on %s is %s', async (os, expectedStatus) => {
  const { typeAndPause, getSearch } = await startSession({ os, foreground: 'denied' });
  await typeAndPause('mallorca 20');
  expect(getSearch().status).toBe(expectedStatus);
});

test('resumes when the rider returns from granting permission in Settings', async () => {
  const { phone, typeAndPause, getSearch } = await startSession({
    os: 'android',
    foreground: 'denied',
  });
  await typeAndPause('mallorca 20');
  phone.state.setState({ isAppActive: false, foreground: 'granted' });
  phone.state.setState({ isAppActive: true });
  await phone.clock.advance(ADDRESS_DEBOUNCE_MS);
  expect(getSearch().status).toBe('complete');
});

test('searches again in the new city after a change of network', async () => {
  const { phone, stores, typeAndPause } = await startSession();
  await typeAndPause('rivoli 12');
  stores.network.selectNetwork(PARIS);
  await phone.clock.advance(ADDRESS_DEBOUNCE_MS);
  expect(phone.geocoder.geocodedQueries).toContain('rivoli 12, Paris');
});
