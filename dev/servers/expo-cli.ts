import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const PREVIEW_ROOT = path.join(REPOSITORY_ROOT, 'dev');

/** Starts the project's Expo CLI without its prompts and without any request to Expo's servers. */
export function spawnExpo(projectRoot: string, parameters: string[]): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...parameters], {
    cwd: projectRoot,
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Runs the Expo CLI to completion. Rejects unless it exits with code 0. */
export async function runExpo(projectRoot: string, parameters: string[]): Promise<void> {
  const [exitCode] = await once(spawnExpo(projectRoot, parameters), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${parameters.join(' ')} exited with code ${exitCode}`);
}
