import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Section, SelectField, SwitchField, type SectionProps } from './controls';

const MOVE_DISTANCE_M = 100;
const RIDE_STEP_DELAY_MS = 200;
/** How far into the alert radius the first leg of a ride goes. */
const ENTRY_DEPTH_M = 50;
const DIRECTIONS = [
  ['West', '←', 270],
  ['North', '↑', 0],
  ['South', '↓', 180],
  ['East', '→', 90],
] as const;
const FIX_ACCURACIES = [
  [12, '12 m'],
  [65, '65 m'],
  [300, '300 m'],
  [3000, '3 km'],
] as const;
const COMPASS_LEVELS = [
  [3, 'High accuracy'],
  [2, 'Medium accuracy'],
  [1, 'Low accuracy'],
  [0, 'Uncalibrated'],
  [null, 'No compass'],
] as const;

export function RiderSection({ preview }: SectionProps): ReactNode {
  const { phone, rider, app } = preview;
  const { riderPoint, accuracyM, compass } = useStore(phone.state);
  const isRiding = useStore(rider, (state) => state.isRiding);
  const destination = useStore(phone.arrival.tasks, (state) => state.geofence);
  const headingDeg = compass?.headingDeg ?? 0;

  function moveToMapCenter(): void {
    const stores = app.getState().stores;
    if (!stores) return;
    const { center } = stores.map.getState().viewport ?? stores.network.getState().network;
    phone.state.setState({ riderPoint: center });
  }

  /** Rides into the alert radius or, once a station has been suggested, to that station. */
  function rideNextLeg(): void {
    const stores = app.getState().stores;
    const stationId = stores?.arrival.getState().watch?.suggestedStationId;
    const station = stationId ? stores?.stations.getState().stationsById.get(stationId) : undefined;
    if (!destination) return;
    void rider.rideTo(station ?? destination, {
      stopDistanceM: station ? 0 : destination.radiusM - ENTRY_DEPTH_M,
      stepDelayMs: RIDE_STEP_DELAY_MS,
    });
  }

  return (
    <Section title="Rider">
      <div className="field">
        Move {MOVE_DISTANCE_M} m
        <span className="button-row">
          {DIRECTIONS.map(([name, arrow, bearingDeg]) => (
            <button
              key={name}
              aria-label={`Move ${name.toLowerCase()}`}
              onClick={() => rider.moveBy(MOVE_DISTANCE_M, bearingDeg)}
            >
              {arrow}
            </button>
          ))}
        </span>
      </div>
      <label className="field">
        Heading {Math.round(headingDeg)}°
        <input
          type="range"
          max={359}
          disabled={!compass}
          value={headingDeg}
          onChange={({ target }) =>
            phone.state.setState({
              compass: compass && { ...compass, headingDeg: target.valueAsNumber },
            })
          }
        />
      </label>
      <SelectField
        label="Compass"
        value={compass?.accuracyLevel ?? null}
        options={COMPASS_LEVELS}
        onChange={(accuracyLevel) =>
          phone.state.setState({
            compass: accuracyLevel === null ? null : { headingDeg, accuracyLevel },
          })
        }
      />
      <SelectField
        label="Position accuracy"
        value={accuracyM}
        options={FIX_ACCURACIES}
        onChange={(value) => phone.state.setState({ accuracyM: value })}
      />
      <SwitchField
        label="Position fix"
        value={riderPoint !== null}
        onChange={(hasFix) =>
          hasFix ? moveToMapCenter() : phone.state.setState({ riderPoint: null })
        }
      />
      <div className="button-row">
        <button onClick={moveToMapCenter}>Go to map center</button>
        <button
          className="primary"
          disabled={!isRiding && !destination}
          title="Available during a monitored route"
          onClick={isRiding ? rider.stopRide : rideNextLeg}
        >
          {isRiding ? 'Stop riding' : 'Ride to destination'}
        </button>
      </div>
    </Section>
  );
}
