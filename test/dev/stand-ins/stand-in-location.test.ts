import { createTestPhone, type TestPhoneOptions } from '@/test/support/test-phone';

const REFUSING_RIDER: TestPhoneOptions = {
  promptAnswers: { foreground: 'denied', background: 'denied', notifications: 'denied' },
};

it.each([
  ['ios', 1],
  ['android', 2],
] as const)('%s stops prompting after %d refusals', async (os, expectedCount) => {
  const phone = createTestPhone({ ...REFUSING_RIDER, os, foreground: 'undetermined' });
  const { location } = phone.startProcess();
  for (let attempt = 0; attempt < 3; attempt += 1) await location.requestForegroundPermission();
  expect(phone.location.shownPrompts).toHaveLength(expectedCount);
});

it('iOS reports a refused background permission as undetermined after a relaunch', async () => {
  const phone = createTestPhone({ ...REFUSING_RIDER, os: 'ios', background: 'undetermined' });
  await phone.startProcess().location.requestBackgroundPermission();
  const { background } = await phone.startProcess().location.getPermissions();
  expect(background).toBe('undetermined');
});

it('iOS rejects a heading subscription without permission', async () => {
  const { location } = createTestPhone({ os: 'ios', foreground: 'denied' }).startProcess();
  await expect(location.watchHeading(jest.fn())).rejects.toThrow('permission');
});

it('Android never emits to a heading subscription made without permission', async () => {
  const phone = createTestPhone({ os: 'android', foreground: 'denied' });
  const listener = jest.fn();
  await phone.startProcess().location.watchHeading(listener);
  phone.state.setState({ foreground: 'granted', compass: { headingDeg: 90, accuracyLevel: 3 } });
  expect(listener).not.toHaveBeenCalled();
});
