import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { REPOSITORY_ROOT, runExpo } from '@/dev/servers/expo-cli';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 5_500_000;
const UNSHIPPED_SOURCE_PATTERN = /^\/(dev|test|scripts)\//;
/** Must be in the source map, or the path format changed and the pattern above matches nothing. */
const SHIPPED_SOURCE = '/lib/create-app-stores.ts';
/** The Hermes compiler that npm ships for Linux is an x86-64 binary. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

const formatSize = (byteCount: number): string => `${(byteCount / 1e6).toFixed(2)} MB`;

/** Returns the problems of the bundle that was exported for `platform`. */
function inspectBundle(outputDirectory: string, platform: string): string[] {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => !name.endsWith('.map'));
  if (!bundleName) return [`${directory} contains no bundle`];
  const bundlePath = path.join(directory, bundleName);
  const { size } = statSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const format = CAN_COMPILE_BYTECODE ? 'Hermes bytecode' : 'JavaScript (size not checked)';
  console.log(`${platform}: ${sources.length} modules, ${formatSize(size)} of ${format}`);

  const problems = sources
    .filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source))
    .map((source) => `the bundle contains ${source}`);
  if (!sources.includes(SHIPPED_SOURCE)) problems.push(`the source map lacks ${SHIPPED_SOURCE}`);
  if (CAN_COMPILE_BYTECODE && size > MAX_BYTECODE_BYTES) {
    problems.push(`${formatSize(size)} exceeds the limit of ${formatSize(MAX_BYTECODE_BYTES)}`);
  }
  return problems;
}

/** Exports the phone bundles, then checks their contents and size. */
async function checkBundles(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'dockbell-export-'));
  try {
    await runExpo(REPOSITORY_ROOT, [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ]);
    for (const platform of PLATFORMS) {
      for (const problem of inspectBundle(outputDirectory, platform)) {
        console.error(`${platform}: ${problem}`);
        process.exitCode = 1;
      }
    }
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

checkBundles().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
