import { MAX_ENTRY_COUNT } from '@/lib/diagnostics/diagnostics-log';
import { createTestPhone, flushPromises, launchApp } from '@/test/support/test-phone';

const TIMEOUT_EVENT = { type: 'refreshFailed', file: 'station_status', reason: 'timeout' };

test('keeps only the newest entries', async () => {
  const { diagnostics } = await launchApp(createTestPhone());

  for (let index = 0; index < MAX_ENTRY_COUNT; index += 1) {
    diagnostics.recordEvent({ type: 'watchChanged', state: 'armed' });
    diagnostics.recordEvent(TIMEOUT_EVENT);
  }

  const { entries } = diagnostics.getState().value;
  expect(entries).toHaveLength(MAX_ENTRY_COUNT);
  expect(entries[0].event).toEqual(TIMEOUT_EVENT);
});

test('counts a repeated event in one entry', async () => {
  const { diagnostics } = await launchApp(createTestPhone());

  diagnostics.recordEvent(TIMEOUT_EVENT);
  diagnostics.recordEvent(TIMEOUT_EVENT);

  expect(diagnostics.getState().value.entries[0]).toMatchObject({ event: TIMEOUT_EVENT, count: 2 });
});

test('discards the message and custom name of an error', async () => {
  const { diagnostics } = await launchApp(createTestPhone());

  diagnostics.recordError(
    'geocoding',
    Object.assign(new Error('No match for Verdi 32'), { name: 'Verdi' }),
  );

  expect(diagnostics.getState().value.entries[0].event).toEqual({
    type: 'errorCaught',
    source: 'geocoding',
    errorClass: 'Error',
  });
});

test('keeps the install id and usage counts across a restart', async () => {
  const phone = createTestPhone();
  const { diagnostics } = await launchApp(phone);
  diagnostics.recordEvent({ type: 'featureUsed', feature: 'search' });
  await flushPromises();

  const restarted = await launchApp(phone);

  expect(restarted.diagnostics.getState().value).toMatchObject({
    installId: diagnostics.getState().value.installId,
    usageCounts: { search: 1 },
  });
});

test('clearing replaces the install id', async () => {
  const { diagnostics } = await launchApp(createTestPhone());
  const previousId = diagnostics.getState().value.installId;

  diagnostics.clearLog();

  expect(diagnostics.getState().value.installId).not.toBe(previousId);
});
