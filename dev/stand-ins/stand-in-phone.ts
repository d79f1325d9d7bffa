import type { FeedTransport } from '@/lib/gbfs/feed-transport';
import type { Services } from '@/lib/services';
import { createFakeGeocoder } from '@/test/support/fake-geocoder';
import { createAppProcess } from './app-process';
import { createPhoneStateStore, type PhoneState } from './phone-state';
import { createStandInActions } from './stand-in-actions';
import { createStandInArrival } from './stand-in-arrival';
import { createStandInClock } from './stand-in-clock';
import { createStandInLocation } from './stand-in-location';
import { createStandInStorage } from './stand-in-storage';
import { createStandInSystem } from './stand-in-system';
import { createStandInWidgets } from './stand-in-widgets';

interface StandInPhoneOptions {
  initialState: Partial<PhoneState>;
  /** Epoch milliseconds. */
  startTime: number;
  feedTransport: FeedTransport;
  /** Resolves after pending promise callbacks have run. */
  flushPromises: () => Promise<void>;
}

export type StandInPhone = ReturnType<typeof createStandInPhone>;

/** Simulates the phone that the tests and the preview run the app on. */
export function createStandInPhone(options: StandInPhoneOptions) {
  const state = createPhoneStateStore(options.initialState);
  const clock = createStandInClock(options.startTime, options.flushPromises);
  const context = { state, clock };
  const system = createStandInSystem(context);
  const storage = createStandInStorage(context);
  const location = createStandInLocation(context);
  const geocoder = createFakeGeocoder(context);
  const arrival = createStandInArrival(context);
  const widgets = createStandInWidgets(context);
  const actions = createStandInActions(context);
  let currentProcess = createAppProcess();

  /** Kills the running app process and returns the services of a new one. */
  function startProcess(): Services {
    currentProcess.kill();
    const process = createAppProcess();
    currentProcess = process;
    return {
      ...system.connect(process),
      ...arrival.connect(process),
      ...widgets.connect(process),
      ...actions.connect(process),
      storage: storage.connect(process),
      location: location.connect(process),
      geocoder: geocoder.connect(process),
      feedTransport: {
        fetchText: (url, signal) =>
          process.runNativeCall(() => {
            if (!state.getState().isConnected) throw new Error('Network Error');
            return options.feedTransport.fetchText(url, signal);
          }),
      },
    };
  }

  const killProcess = (): void => currentProcess.kill();
  const standIns = { storage, location, geocoder, arrival, widgets, actions };
  return { state, clock, ...standIns, startProcess, killProcess };
}
