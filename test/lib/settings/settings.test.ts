import { SETTINGS_RECORD } from '@/lib/settings/settings';

test('defaults to a 400 m radius and 1 free dock', () => {
  expect(SETTINGS_RECORD.defaultValue).toMatchObject({
    alertRadiusM: 400,
    minDocks: 1,
    mapMode: 'bikes',
  });
});

test.each([199, 1001, 400.5, '600', null])(
  'an alertRadiusM of %j resets only itself',
  (alertRadiusM) => {
    const parsed = SETTINGS_RECORD.parseData({
      ...SETTINGS_RECORD.defaultValue,
      alertRadiusM,
      minDocks: 3,
    });

    expect(parsed).toMatchObject({ value: { alertRadiusM: 400, minDocks: 3 }, isComplete: false });
  },
);

test('valid settings are parsed as complete', () => {
  const settings = { ...SETTINGS_RECORD.defaultValue, alertRadiusM: 1000, language: 'ca' };

  expect(SETTINGS_RECORD.parseData(settings)).toEqual({ value: settings, isComplete: true });
});
