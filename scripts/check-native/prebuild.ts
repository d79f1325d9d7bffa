import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Generated or irrelevant to a prebuild. Dot files, local settings included, are skipped too. */
const SKIPPED_ENTRIES = ['node_modules', 'android', 'ios', 'dist', 'dev', 'docs', 'test'];

/** Values that differ from every default, so that the checks notice a setting that is ignored. */
export const BUILD_SETTINGS = {
  BUNDLE_IDENTIFIER: 'com.example.dockbell',
  BUILD_NUMBER: '42',
  APPLE_TEAM_ID: 'EXAMPLE123',
  GOOGLE_MAPS_API_KEY: 'example-maps-key',
};

function isCopied(sourcePath: string): boolean {
  const [entry = ''] = path.relative(PROJECT_ROOT, sourcePath).split(path.sep);
  return !entry.startsWith('.') && !SKIPPED_ENTRIES.includes(entry);
}

/** Generates both native projects in a temporary copy of the source. The caller removes it. */
export async function prebuildTemporaryCopy(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'dockbell-prebuild-'));
  try {
    await cp(PROJECT_ROOT, directory, { recursive: true, filter: isCopied });
    await symlink(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
    await promisify(execFile)('npx', ['expo', 'prebuild', '--no-install', '--platform', 'all'], {
      cwd: directory,
      env: {
        ...process.env,
        ...BUILD_SETTINGS,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    });
    return directory;
  } catch (error) {
    await rm(directory, { recursive: true });
    throw error;
  }
}
