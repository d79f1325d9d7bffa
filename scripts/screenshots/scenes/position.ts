import { DEFAULT_NETWORK } from '@/constants/networks';
import { offsetPoint } from '@/lib/geo/geo-point';
import { CALIBRATION_DELAY_MS } from '@/lib/position/heading-store';
import { FIX_TIMEOUT_MS, MAX_FIX_AGE_MS } from '@/lib/position/position-store';
import { SECOND_MS } from '@/lib/time';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'stale-fix',
    options: { phone: { accuracyM: 45 } },
    async run(app, capture) {
      await capture('cone-narrow');
      await app.setPhoneState({ compass: { headingDeg: 60, accuracyLevel: 3 } });
      await app.advanceClock(SECOND_MS);
      await app.tap(app.t('position.recenter.northUp'));
      await capture('heading-up');
      await app.tap(app.t('position.restoreNorth'));
      await app.setPhoneState({ compass: { headingDeg: 20, accuracyLevel: 0 } });
      await app.advanceClock(CALIBRATION_DELAY_MS);
      await capture('cone-wide');
      await app.setPhoneState({ riderPoint: null });
      await app.advanceClock(MAX_FIX_AGE_MS + FIX_TIMEOUT_MS);
    },
  },
  {
    name: 'denied-sheet',
    options: { phone: { foreground: 'undetermined' } },
    async run(app, capture) {
      await capture('intro');
      await app.changeSystemSettings({ foreground: 'denied' });
      await capture('denied');
      await app.tap(app.t('position.recenter.unavailable'));
    },
  },
  {
    name: 'locating',
    options: { phone: { riderPoint: null } },
    run: (app) => app.advanceClock(FIX_TIMEOUT_MS),
  },
  { name: 'approximate', options: { phone: { isPrecise: false } } },
  { name: 'services-off', options: { phone: { areServicesEnabled: false } } },
  {
    name: 'far-from-stations',
    options: { phone: { riderPoint: offsetPoint(DEFAULT_NETWORK.center, 20_000, 320) } },
  },
];
