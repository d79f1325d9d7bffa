import { updateSettings } from '@/lib/settings/settings';
import { createTestPhone, launchApp } from '@/test/support/test-phone';

const buildLocale = (...languageTags) => ({
  languageTags,
  usesImperialUnits: false,
  uses24HourClock: true,
});

test.each([
  [['ca-ES', 'es-ES'], 'ca'],
  [['de-DE', 'fr-CH'], 'fr'],
  [['nb-NO'], 'en'],
])('the system languages %j select %s', async (languageTags, expected) => {
  const { locale } = await launchApp(createTestPhone({ locale: buildLocale(...languageTags) }));

  expect(locale.getState().language).toBe(expected);
});

test('the language setting overrides the system language', async () => {
  const { locale, settings } = await launchApp(createTestPhone({ locale: buildLocale('fr-FR') }));

  updateSettings(settings, { language: 'es' });

  expect(locale.getState().t('common.tabs.favorites')).toBe('Favoritos');
});

test('a changed system language applies on return to the foreground', async () => {
  const phone = createTestPhone();
  const { locale } = await launchApp(phone);

  phone.state.setState({ isAppActive: false, locale: buildLocale('fr-FR') });
  phone.state.setState({ isAppActive: true });

  expect(locale.getState().language).toBe('fr');
});
