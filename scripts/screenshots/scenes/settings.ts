import type { AppDriver } from '@/dev/driver/app-driver';
import type { Scene } from '../scene';

/** Taps the control whose label contains `text`. */
function tapRow(app: AppDriver, text: string): Promise<void> {
  return app.tap(app.page.getByRole('button', { name: text }).last());
}

export const scenes: Scene[] = [
  {
    name: 'pages',
    options: { phone: { notifications: 'denied' } },
    async run(app, capture) {
      await app.tap(app.t('common.tabs.settings'));
      await capture('top');
      await tapRow(app, app.t('settings.region.language'));
      await capture('language');
      await app.tap(app.t('common.close'));
      await tapRow(app, app.t('settings.about.tagline'));
      await capture('about');
      await app.tap(app.t('common.back'));
      await app.tap(app.t('settings.privacy.title'));
      await capture('privacy');
      await app.tap(app.t('common.back'));
    },
  },
  {
    name: 'diagnostics',
    options: { feedFault: 'failing' },
    async run(app, capture) {
      await app.evaluateStores(({ diagnostics }) =>
        diagnostics.recordEvent({ type: 'featureUsed', feature: 'search' }),
      );
      await app.tap(app.t('common.tabs.settings'));
      await app.tap(app.t('settings.diagnostics.title'));
      await capture('log');
      await app.tap(app.t('settings.diagnostics.clear'));
      await capture('confirmation');
      await app.tap(app.t('settings.diagnostics.confirm.action'));
    },
  },
  {
    name: 'crash',
    async run(app) {
      // Point Sheet throws while it renders a selection without a point.
      await app.evaluateStores(({ map }) =>
        map.setState({ selection: JSON.parse('{"kind":"point"}') }),
      );
      app.errors.length = 0;
    },
  },
  { name: 'not-found', run: (app) => app.openLink('dockbell://missing') },
];
