import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'home-screen',
    async run(app, capture) {
      await capture('launch');
      await app.setPhoneState({ isAppActive: false });
    },
  },
];
