import type { ArrivalWatch } from '@/lib/arrival/arrival-watch';
import type { WatchContext, WatchEvent } from '@/lib/arrival/watch-events';
import { transitionWatch } from '@/lib/arrival/watch-transitions';
import { offsetPoint, type GeoPoint } from '@/lib/geo/geo-point';
import type { Station } from '@/lib/stations/station';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time';
import {
  ARRIVAL_STATIONS,
  BEST_STATION,
  buildPosition,
  buildWatch,
  DESTINATION,
  FULL_STATION,
  NEXT_STATION,
} from '@/test/support/arrival-ride';

const NOW = 20 * MINUTE_MS;
const APPROACHING = buildWatch();
const SEARCHING = buildWatch({ enteredAt: NOW, nextCheckAt: NOW });
const TRIGGERED = buildWatch({
  state: 'triggered',
  enteredAt: NOW,
  triggeredAt: NOW,
  suggestedStationId: BEST_STATION.id,
});
const NO_DOCKS = ARRIVAL_STATIONS.map((station) => ({ ...station, docks: 0 }));

function applyEvent(watch: ArrivalWatch, event: WatchEvent, context: Partial<WatchContext> = {}) {
  const now = context.now ?? NOW;
  return transitionWatch(watch, event, {
    now,
    stations: ARRIVAL_STATIONS,
    countsUpdatedAt: now,
    ...context,
  });
}

function applyCheck(
  watch: ArrivalWatch,
  { isRefreshed = true, ...context }: Partial<WatchContext> & { isRefreshed?: boolean } = {},
) {
  const startedAt = context.now ?? NOW;
  return applyEvent(
    watch,
    { type: 'docksChecked', watchId: watch.id, startedAt, isRefreshed },
    context,
  );
}

function applyPoint(watch: ArrivalWatch, { lat, lon }: GeoPoint, now = NOW) {
  const position = { ...buildPosition(0, now), lat, lon };
  return applyEvent(watch, { type: 'positionReceived', position }, { now });
}

function changeBest(changes: Partial<Station>) {
  return [FULL_STATION, { ...BEST_STATION, ...changes }, NEXT_STATION];
}

describe('pending', () => {
  const pending = buildWatch({ state: 'pending' });

  it('is armed once the tasks have started', () => {
    expect(applyEvent(pending, { type: 'tasksStarted' }).watch.state).toBe('armed');
  });

  it('fails when a task is refused', () => {
    expect(applyEvent(pending, { type: 'tasksRefused' }).watch).toMatchObject({
      state: 'failed',
      monitoringEndedAt: NOW,
    });
  });
});

describe('approaching', () => {
  it.each([
    ['inside the radius', buildPosition(399, NOW), NOW],
    ['outside the radius', buildPosition(401, NOW), null],
    ['inside but inaccurate', buildPosition(100, NOW, 101), null],
    ['inside but old', buildPosition(100, NOW - 31 * SECOND_MS), null],
  ])('sets enteredAt for a position %s', (_, position, enteredAt) => {
    expect(applyEvent(APPROACHING, { type: 'positionReceived', position }).watch.enteredAt).toBe(
      enteredAt,
    );
  });

  it.each([
    [2399, NOW],
    [2401, null],
  ])('schedules refreshes only within 2 km of the radius (%i m)', (distanceM, nextCheckAt) => {
    const position = buildPosition(distanceM, NOW);
    expect(applyEvent(APPROACHING, { type: 'positionReceived', position }).watch.nextCheckAt).toBe(
      nextCheckAt,
    );
  });

  it.each([
    ['no position', null, NOW],
    ['a fresh position far outside', buildPosition(900, NOW), null],
    ['an old position far outside', buildPosition(900, NOW - MINUTE_MS), NOW],
    [
      'a position from which the rider can have entered',
      buildPosition(500, NOW - 20 * SECOND_MS),
      NOW,
    ],
  ])('sets enteredAt for a geofence Enter with %s', (_, latestPosition, enteredAt) => {
    const event = { type: 'geofenceEntered', watchId: APPROACHING.id, latestPosition } as const;
    expect(applyEvent(APPROACHING, event).watch.enteredAt).toBe(enteredAt);
  });

  it('ignores the geofence of another watch', () => {
    const event = { type: 'geofenceEntered', watchId: 'earlier', latestPosition: null } as const;
    expect(applyEvent(APPROACHING, event).watch).toBe(APPROACHING);
  });

  it('suggests nothing before entry', () => {
    expect(applyCheck(buildWatch({ nextCheckAt: NOW })).notice).toBeUndefined();
  });

  it('expires after 3 hours, whatever the event', () => {
    const position = buildPosition(0, 3 * HOUR_MS);
    expect(
      applyEvent(APPROACHING, { type: 'positionReceived', position }, { now: 3 * HOUR_MS }),
    ).toMatchObject({
      watch: { state: 'expired' },
      notice: { kind: 'expired' },
    });
  });
});

describe('searching', () => {
  it('suggests the station with a dock that is nearest the arrival point', () => {
    expect(applyCheck(SEARCHING)).toMatchObject({
      watch: {
        state: 'triggered',
        suggestedStationId: BEST_STATION.id,
        triggeredAt: NOW,
        monitoringEndedAt: null,
      },
      notice: { kind: 'suggestion', backup: null, countsAgeMs: null },
    });
  });

  it('passes over a station with fewer than minDocks', () => {
    expect(applyCheck({ ...SEARCHING, minDocks: 4 }).watch.suggestedStationId).toBe(
      NEXT_STATION.id,
    );
  });

  it('passes over a station that accepts no returns', () => {
    const stations = changeBest({ isReturning: false });
    expect(applyCheck(SEARCHING, { stations }).watch.suggestedStationId).toBe(NEXT_STATION.id);
  });

  it.each([
    [1499, 'triggered'],
    [1501, 'armed'],
  ])('considers stations up to 1500 m away (%i m)', (distanceM, state) => {
    const stations = [{ ...BEST_STATION, ...offsetPoint(DESTINATION, distanceM, 0) }];
    expect(applyCheck(SEARCHING, { stations }).watch.state).toBe(state);
  });

  it('names a backup when the station has 2 docks', () => {
    expect(applyCheck(SEARCHING, { stations: changeBest({ docks: 2 }) }).notice).toMatchObject({
      backup: { station: NEXT_STATION },
    });
  });

  it('states the age of cached counts', () => {
    const context = { isRefreshed: false, countsUpdatedAt: NOW - 4 * MINUTE_MS };
    expect(applyCheck(SEARCHING, context).notice).toMatchObject({ countsAgeMs: 4 * MINUTE_MS });
  });

  it.each([true, false])(
    'never uses counts that are 5 minutes old (refreshed: %s)',
    (isRefreshed) => {
      const context = { isRefreshed, countsUpdatedAt: NOW - 5 * MINUTE_MS };
      expect(applyCheck(SEARCHING, context).notice).toEqual({ kind: 'docksUnknown' });
    },
  );

  it('reports a shortage only after the first unsuccessful check', () => {
    const first = applyCheck(SEARCHING, { stations: NO_DOCKS });
    const second = applyCheck(first.watch, { stations: NO_DOCKS, now: NOW + MINUTE_MS });
    expect([first.notice, second.notice]).toEqual([{ kind: 'docksFull' }, undefined]);
  });

  it('does not restart the 10 minutes on a duplicate Enter', () => {
    const event = { type: 'geofenceEntered', watchId: SEARCHING.id, latestPosition: null } as const;
    expect(applyEvent(SEARCHING, event, { now: NOW + MINUTE_MS }).watch).toBe(SEARCHING);
  });

  it('reports full docks at the deadline if the feed answered once', () => {
    const { watch } = applyCheck(SEARCHING, { stations: NO_DOCKS });
    const context = { isRefreshed: false, countsUpdatedAt: NOW, now: NOW + 10 * MINUTE_MS };
    expect(applyCheck(watch, context).notice).toEqual({ kind: 'noDockFailure' });
  });

  it('fails without a check when the app next runs long after the deadline', () => {
    expect(applyCheck(SEARCHING, { now: NOW + 30 * MINUTE_MS }).watch.state).toBe('failed');
  });
});

describe('triggered', () => {
  it('keeps the station when a nearer one frees up', () => {
    const stations = [{ ...FULL_STATION, docks: 20 }, BEST_STATION];
    expect(applyCheck(TRIGGERED, { stations })).toEqual({
      watch: { ...TRIGGERED, nextCheckAt: NOW + MINUTE_MS },
    });
  });

  it.each([
    ['fills up', changeBest({ docks: 0 })],
    ['stops accepting returns', changeBest({ isReturning: false })],
    ['leaves the feed', [NEXT_STATION]],
  ])('switches to the next best station when the suggested one %s', (_, stations) => {
    expect(applyCheck(TRIGGERED, { stations })).toMatchObject({
      watch: { state: 'triggered', suggestedStationId: NEXT_STATION.id },
      notice: { kind: 'replacement' },
    });
  });

  it('says once that no replacement exists', () => {
    const first = applyCheck(TRIGGERED, { stations: NO_DOCKS });
    const second = applyCheck(first.watch, { stations: NO_DOCKS });
    expect([first.notice, second.notice]).toEqual([{ kind: 'docksFull' }, undefined]);
  });

  it('suggests a station again when one frees up after a shortage', () => {
    expect(applyCheck({ ...TRIGGERED, shortage: 'docksFull' })).toMatchObject({
      watch: { shortage: null },
      notice: { kind: 'replacement', best: { station: BEST_STATION } },
    });
  });

  it.each([
    ['49 m from the station', offsetPoint(BEST_STATION, 49, 0), NOW],
    ['51 m from the station', offsetPoint(BEST_STATION, 51, 0), null],
    ['1501 m from the arrival point', offsetPoint(DESTINATION, 1501, 180), NOW],
  ])('sets monitoringEndedAt for a rider %s', (_, point, monitoringEndedAt) => {
    expect(applyPoint(TRIGGERED, point).watch).toMatchObject({
      state: 'triggered',
      monitoringEndedAt,
    });
  });

  it('ends after 2 minutes beside another station', () => {
    const { watch } = applyPoint(TRIGGERED, NEXT_STATION);
    expect(
      applyPoint(watch, NEXT_STATION, NOW + 2 * MINUTE_MS - 1).watch.monitoringEndedAt,
    ).toBeNull();
    expect(
      applyPoint(watch, NEXT_STATION, NOW + 2 * MINUTE_MS).watch.monitoringEndedAt,
    ).not.toBeNull();
  });

  it('restarts the 2 minutes when the rider leaves that station', () => {
    const beside = applyPoint(TRIGGERED, NEXT_STATION).watch;
    const away = applyPoint(beside, DESTINATION, NOW + MINUTE_MS).watch;
    expect(applyPoint(away, NEXT_STATION, NOW + 2 * MINUTE_MS).watch.monitoringEndedAt).toBeNull();
  });

  it('keeps monitoring a rider who waits at the station after it filled up', () => {
    const watch = { ...TRIGGERED, shortage: 'docksFull' as const };
    expect(applyPoint(watch, BEST_STATION).watch.monitoringEndedAt).toBeNull();
  });

  it('ends silently after 10 minutes', () => {
    const now = NOW + 10 * MINUTE_MS;
    expect(applyEvent(TRIGGERED, { type: 'timeElapsed' }, { now })).toEqual({
      watch: { ...TRIGGERED, monitoringEndedAt: now },
    });
  });

  it('stays triggered after Done', () => {
    expect(applyEvent(TRIGGERED, { type: 'stopRequested' }).watch).toEqual({
      ...TRIGGERED,
      monitoringEndedAt: NOW,
    });
  });
});

it('ignores a check once monitoring has ended', () => {
  const { watch } = applyEvent(SEARCHING, { type: 'stopRequested' });
  expect(applyCheck(watch)).toEqual({ watch: expect.objectContaining({ state: 'cancelled' }) });
});
