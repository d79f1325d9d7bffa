import type { ArrivalServices } from '@/lib/arrival/arrival-services';
import type { AppProcess } from './app-process';
import type { StandIn, StandInContext } from './stand-in';
import { createStandInLocationTasks, type StandInLocationTasks } from './stand-in-location-tasks';
import { createStandInNotifier, type StandInNotifier } from './stand-in-notifier';

export interface StandInArrival extends StandIn<ArrivalServices> {
  notifier: StandInNotifier;
  tasks: StandInLocationTasks;
  /**
   * Sets how the system starts a killed app for a task event or a notification tap. `launch`
   * must create the app's stores synchronously. Without one, task events are lost, as they are
   * after a force-stop.
   */
  setLauncher(launch: () => void): void;
}

export function createStandInArrival(context: StandInContext): StandInArrival {
  let currentProcess: AppProcess | undefined;
  let launchApp: (() => void) | undefined;

  function launchIfKilled(): void {
    if (!currentProcess?.isAlive()) launchApp?.();
  }

  const notifier = createStandInNotifier(context, launchIfKilled);
  const tasks = createStandInLocationTasks(context, launchIfKilled);

  return {
    notifier,
    tasks,
    setLauncher(launch) {
      launchApp = launch;
    },
    connect(process) {
      currentProcess = process;
      return { notifier: notifier.connect(process), locationTasks: tasks.connect(process) };
    },
  };
}
