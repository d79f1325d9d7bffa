import type { AppProcess } from './app-process';
import type { PhoneStateStore } from './phone-state';
import type { StandInClock } from './stand-in-clock';

export interface StandInContext {
  state: PhoneStateStore;
  clock: StandInClock;
}

/** An OS facility. It outlives the app, and serves each new process through `connect`. */
export interface StandIn<ProcessServices> {
  connect(process: AppProcess): ProcessServices;
}
