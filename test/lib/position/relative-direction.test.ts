import { getDirectionSector, getRelativeBearingDeg } from '@/lib/position/relative-direction';
import { getPointFromCenter } from '@/test/support/build-station';
import { launchWithSensors } from '@/test/support/launch-with-sensors';

const EAST_POINT = getPointFromCenter(100, 90);

it.each([
  [0, 'ahead'],
  [350, 'ahead'],
  [23, 'aheadRight'],
  [90, 'right'],
  [180, 'behind'],
  [270, 'left'],
  [337, 'aheadLeft'],
])('puts %d° in the sector %s', (bearingDeg, expectedSector) => {
  expect(getDirectionSector(bearingDeg)).toBe(expectedSector);
});

it('measures the bearing from the heading', async () => {
  const { position } = await launchWithSensors({ compass: { headingDeg: 120, accuracyLevel: 3 } });
  expect(getRelativeBearingDeg(position, EAST_POINT)).toBeCloseTo(330, 1);
});

it.each([{ compass: null }, { isPrecise: false }, { riderPoint: null }])(
  'has no bearing with %j',
  async (phoneState) => {
    const { position } = await launchWithSensors(phoneState);
    expect(getRelativeBearingDeg(position, EAST_POINT)).toBeNull();
  },
);
