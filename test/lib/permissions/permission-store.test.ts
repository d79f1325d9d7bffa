import { createTestPhone, flushPromises, launchApp } from '@/test/support/test-phone';

test('reads permissions again on return to the foreground', async () => {
  const phone = createTestPhone();
  const { permissions } = await launchApp(phone);

  phone.state.setState({ isAppActive: false, notifications: 'denied' });
  phone.state.setState({ isAppActive: true });
  await flushPromises();

  expect(permissions.getState().notifications).toBe('denied');
});

test('a refused "Always" prompt still reads as denied after an iOS relaunch', async () => {
  const phone = createTestPhone({
    os: 'ios',
    background: 'undetermined',
    promptAnswers: { foreground: 'granted', background: 'denied', notifications: 'granted' },
  });
  await (await launchApp(phone)).permissions.request('background');
  phone.state.setState({ background: 'undetermined' });

  const { permissions } = await launchApp(phone);

  expect(permissions.getState().background).toBe('denied');
});

test('an "Always" permission that was never requested reads as undetermined', async () => {
  const { permissions } = await launchApp(createTestPhone({ background: 'undetermined' }));

  expect(permissions.getState().background).toBe('undetermined');
});

test('"Always" can be requested again after the location permission was reset', async () => {
  const phone = createTestPhone({ os: 'ios', background: 'undetermined' });
  await (await launchApp(phone)).permissions.request('background');
  phone.state.setState({ foreground: 'undetermined', background: 'undetermined' });
  const { permissions } = await launchApp(phone);

  await permissions.request('foreground');

  expect(permissions.getState().background).toBe('undetermined');
});

test('a first refusal of location, which Android reports as undetermined, reads as denied', async () => {
  const phone = createTestPhone({ os: 'android', foreground: 'undetermined' });
  const { permissions, services } = await launchApp(phone);
  jest.spyOn(services.location, 'requestForegroundPermission').mockResolvedValue();

  await permissions.request('foreground');

  expect(permissions.getState().foreground).toBe('denied');
});

test('location can be requested again after a one-time permission has lapsed', async () => {
  const phone = createTestPhone({ os: 'android', foreground: 'undetermined' });
  await (await launchApp(phone)).permissions.request('foreground');
  await flushPromises();
  phone.state.setState({ foreground: 'undetermined' });

  const { permissions } = await launchApp(phone);

  expect(permissions.getState().foreground).toBe('undetermined');
});
