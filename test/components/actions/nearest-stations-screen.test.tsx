import { screen } from '@testing-library/react-native';
import { NEAREST_STATIONS_LINK } from '@/lib/actions/action-links';
import { MINUTE_MS } from '@/lib/time';
import { openLink, renderFromLink } from '@/test/support/open-link';
import { pressButton, renderApp } from '@/test/support/render-app';
import type { TestPhone } from '@/test/support/test-phone';

const NEAREST_STATION_LINE =
  /^València, 284 is 120\sm away: 7 mechanical bikes, 4 e-bikes, 13 free docks/m;

const getSpeechState = (phone: TestPhone) => phone.actions.state.getState();

test('shows and speaks names, distances and counts from a cold start', async () => {
  const { phone } = await renderFromLink(NEAREST_STATIONS_LINK);

  expect(screen.getByText(NEAREST_STATION_LINE)).toBeOnTheScreen();
  expect(getSpeechState(phone).utterances).toEqual([
    { text: expect.stringMatching(NEAREST_STATION_LINE), language: 'en' },
  ]);
});

test('shares the text that it spoke', async () => {
  const { phone } = await renderFromLink(NEAREST_STATIONS_LINK);

  await pressButton('Share');

  expect(phone.state.getState().sharedTexts).toEqual([getSpeechState(phone).utterances[0]?.text]);
});

test('speaks in the language of the app', async () => {
  const locale = { languageTags: ['fr-FR'], usesImperialUnits: false, uses24HourClock: true };
  const { phone } = await renderFromLink(NEAREST_STATIONS_LINK, { locale });

  expect(getSpeechState(phone).utterances).toEqual([
    { text: expect.stringContaining('Stations les plus proches'), language: 'fr' },
  ]);
});

test('Stop reading stops the speech', async () => {
  const { phone } = await renderFromLink(NEAREST_STATIONS_LINK);

  await pressButton('Stop reading');

  expect(getSpeechState(phone).isSpeaking).toBe(false);
});

test('Read aloud restarts stopped speech', async () => {
  const { phone } = await renderFromLink(NEAREST_STATIONS_LINK);
  await pressButton('Stop reading');

  await pressButton('Read aloud');
  expect(getSpeechState(phone).isSpeaking).toBe(true);
});

test('leaving the screen stops the speech', async () => {
  const { phone } = await renderFromLink(NEAREST_STATIONS_LINK);

  await pressButton('Back');

  expect(getSpeechState(phone).isSpeaking).toBe(false);
});

test('a second link speaks the current counts', async () => {
  const { phone, advanceClock } = await renderFromLink(NEAREST_STATIONS_LINK);
  phone.feed.updateStation('218', { docks: 2 });
  await advanceClock(MINUTE_MS);

  await openLink(phone, NEAREST_STATIONS_LINK);

  expect(getSpeechState(phone).utterances[1]?.text).toContain('4 e-bikes, 2 free docks');
  expect(getSpeechState(phone).isSpeaking).toBe(true);
});

test('states the age of old counts', async () => {
  const { phone, advanceClock, setPhoneState } = await renderApp();
  await setPhoneState({ isConnected: false });
  await advanceClock(12 * MINUTE_MS);

  await openLink(phone, NEAREST_STATIONS_LINK);

  expect(screen.getByText('These counts were updated 12 min ago.')).toBeOnTheScreen();
});

test('explains a failed request, and recovers on Retry', async () => {
  const { setPhoneState } = await renderFromLink(NEAREST_STATIONS_LINK, { isConnected: false });
  expect(screen.getByText(/Can’t get counts/)).toBeOnTheScreen();
  await setPhoneState({ isConnected: true });

  await pressButton('Retry');

  expect(screen.getByText(NEAREST_STATION_LINE)).toBeOnTheScreen();
});

test('answers once the rider allows location', async () => {
  await renderFromLink(NEAREST_STATIONS_LINK, { foreground: 'undetermined' });

  await pressButton('Allow location');

  expect(screen.getByText(NEAREST_STATION_LINE)).toBeOnTheScreen();
});

test('says why there is no answer without location', async () => {
  const { phone } = await renderFromLink(NEAREST_STATIONS_LINK, { foreground: 'denied' });

  expect(getSpeechState(phone).utterances.at(-1)?.text).toMatch(/^Location needed/);
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('offers another city when no station is near', async () => {
  const { view } = await renderFromLink(NEAREST_STATIONS_LINK, { riderPoint: { lat: 0, lon: 0 } });

  await pressButton('Change city');

  expect(view.getPathname()).toBe('/cities');
});

test('a row opens Station Sheet', async () => {
  await renderFromLink(NEAREST_STATIONS_LINK);

  await pressButton(/^Balmes, 72, 150\sm/);

  expect(screen.getByRole('heading', { name: 'Balmes, 72' })).toBeOnTheScreen();
});

test('keeps the text when the phone cannot speak', async () => {
  const { phone } = await renderApp();
  phone.actions.state.setState({ hasSpeechEngine: false });

  await openLink(phone, NEAREST_STATIONS_LINK);

  expect(screen.getByText(/couldn’t read the text aloud/)).toBeOnTheScreen();
  expect(screen.getByText(NEAREST_STATION_LINE)).toBeOnTheScreen();
});
