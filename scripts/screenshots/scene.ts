import type { AppDriver } from '@/dev/driver/app-driver';
import type { AppOptions } from '@/dev/driver/open-app';

/** Each file in scenes/ exports an array of these as `scenes`. */
export interface Scene {
  name: string;
  options?: AppOptions;
  /**
   * Brings the app into the state to capture, from a launch on Map. The final state is saved
   * under `name`; `capture` saves an earlier one without the cost of another launch.
   */
  run?(app: AppDriver, capture: (name: string) => Promise<void>): Promise<void>;
}
