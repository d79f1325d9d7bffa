import type { Scene } from '../scene';

const SCREEN_CENTER = { x: 195, y: 380 };

/** The preview's own system UI and base map. */
export const scenes: Scene[] = [
  {
    name: 'permission-prompt',
    options: { showsPrompts: true, phone: { foreground: 'undetermined' } },
    run: (app) => app.evaluateStores(({ permissions }) => void permissions.request('foreground')),
  },
  {
    name: 'base-map-region',
    async run(app, capture) {
      await app.page.mouse.move(SCREEN_CENTER.x, SCREEN_CENTER.y);
      for (const name of ['base-map-district', 'base-map-city']) {
        await app.page.mouse.wheel(0, 750);
        await capture(name);
      }
      await app.page.mouse.wheel(0, 1250);
    },
  },
];
