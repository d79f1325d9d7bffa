// Runs the iOS widget script in JavaScriptCore, compares its timeline with Node's, and measures
// its peak memory. Linux only. Usage: npm run check:ios-script -- [--feed <capture directory>]
import { deepStrictEqual, equal, ok } from 'node:assert';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { DEFAULT_NETWORK } from '@/constants/networks';
import { listCaptureFiles, readCaptureFile } from '@/dev/feed-server/capture';
import { buildDataBody, buildDiscoveryBody, DATA_FILES } from '@/dev/feed-server/feed-bodies';
import { generateStations } from '@/dev/feed-server/generate-stations';
import { getMedianPoint } from '@/dev/feed-server/median';
import { parseStationInformation } from '@/lib/gbfs/station-information';
import { parseStationStatus } from '@/lib/gbfs/station-status';
import { LANGUAGES, type Language } from '@/lib/i18n/languages';
import { WIDGET_ROW_COUNTS, type WidgetSnapshot } from '@/lib/widgets/widget-snapshot';
import { buildWidgetScript, SCRIPT_GLOBAL_NAME } from '@/plugins/widget-script';
import {
  buildTimeline,
  type FeedBodies,
  type ScriptInput,
  type Timeline,
} from '@/widgets/ios/timeline';

const JSC_TIMEOUT_MS = 60_000;
/** Half of the 30 MB at which iOS ends a widget extension. */
const FOOTPRINT_BUDGET_MB = 15;
/** As many as New York, the largest bundled network. */
const GENERATED_STATION_COUNT = 2500;
const DISCOVERY_BODY = buildDiscoveryBody(DEFAULT_NETWORK.discoveryUrl, DATA_FILES, 0);

/** Calls the script as NearestStationsLoader.swift does. jsc provides `arguments` and `readFile`. */
const DRIVER_SOURCE = `
  const [directory, inputJson] = arguments;
  const loadBodies = (requestsJson) => Object.fromEntries(
    JSON.parse(requestsJson).map(({ file }) => [file, readFile(directory + '/' + file + '.json')]),
  );
  const discoveryBodies = loadBodies(${SCRIPT_GLOBAL_NAME}.getDiscoveryRequests(inputJson));
  const dataBodies = loadBodies(${SCRIPT_GLOBAL_NAME}.getDataRequests(discoveryBodies));
  print(${SCRIPT_GLOBAL_NAME}.getTimeline(inputJson, { ...discoveryBodies, ...dataBodies }));
`;

function generateBodies(): FeedBodies {
  const { center } = DEFAULT_NETWORK;
  const stations = generateStations({ count: GENERATED_STATION_COUNT, seed: 1, center });
  const now = Date.now();
  return {
    gbfs: DISCOVERY_BODY,
    ...Object.fromEntries(DATA_FILES.map((file) => [file, buildDataBody(file, stations, now)])),
  };
}

function readBodies(directory: string): FeedBodies {
  const entries = listCaptureFiles(directory).map((file) => [
    file,
    readCaptureFile(directory, file),
  ]);
  // Discovery lists `vehicle_types`, and the body of a failed request is empty.
  return { gbfs: DISCOVERY_BODY, vehicle_types: '', ...Object.fromEntries(entries) };
}

/** Returns the input for a rider at the median station position, at the time of its status file. */
function buildInput(bodies: FeedBodies, language: Language): ScriptInput {
  const point = getMedianPoint(parseStationInformation(bodies.station_information ?? ''));
  const now = parseStationStatus(bodies.station_status ?? '', Date.now()).updatedAt;
  const snapshot: WidgetSnapshot = {
    networkId: DEFAULT_NETWORK.id,
    locale: { language, usesImperialUnits: false, uses24HourClock: true },
    mode: 'bikes',
    labels: [],
    position: null,
    data: null,
    hasRefreshFailed: false,
  };
  const position = { ...point, accuracyM: 30, timestamp: now };
  return { snapshotJson: JSON.stringify(snapshot), position, languageTags: [language], now };
}

interface JscRun {
  output: string;
  /** Peak resident memory. */
  residentMb: number;
  /** `residentMb` without the read-only pages of shared libraries, which iOS does not count. */
  footprintMb: number;
}

/** Runs jsc without a JIT, which iOS denies to apps. The sources must print exactly one line. */
async function runJsc(sourceArguments: string[], scriptArguments: string[]): Promise<JscRun> {
  // readline() keeps the process alive until its memory has been read from /proc.
  const jsc = spawn(
    'jsc',
    ['--useJIT=false', ...sourceArguments, '-e', 'readline()', '--', ...scriptArguments],
    { stdio: ['pipe', 'pipe', 'inherit'] },
  );
  await once(jsc, 'spawn');
  try {
    const [output] = await once(createInterface(jsc.stdout), 'line', {
      signal: AbortSignal.timeout(JSC_TIMEOUT_MS),
    });
    if (output.startsWith('Exception')) throw new Error(`jsc: ${output}`);
    const status = readFileSync(`/proc/${jsc.pid}/status`, 'utf8');
    const readMb = (field: string): number =>
      Number(new RegExp(`^${field}:\\s+(\\d+) kB`, 'm').exec(status)?.[1]) / 1024;
    return {
      output,
      residentMb: readMb('VmHWM'),
      footprintMb: readMb('VmHWM') - readMb('RssFile'),
    };
  } finally {
    jsc.kill();
  }
}

async function checkScript(bodies: FeedBodies, directory: string): Promise<void> {
  const script = buildWidgetScript();
  const scriptPath = path.join(directory, 'script.js');
  writeFileSync(scriptPath, script);
  for (const [file, body] of Object.entries(bodies)) {
    writeFileSync(path.join(directory, `${file}.json`), body);
  }

  const runs: JscRun[] = [];
  for (const language of LANGUAGES) {
    const input = buildInput(bodies, language);
    const run = await runJsc([scriptPath, '-e', DRIVER_SOURCE], [directory, JSON.stringify(input)]);
    const timeline: Timeline = JSON.parse(run.output);
    equal(timeline.entries[0]?.content.rows.length, WIDGET_ROW_COUNTS.medium);
    deepStrictEqual(timeline, buildTimeline(input, bodies));
    runs.push(run);
  }
  const emptyRun = await runJsc(['-e', 'print()'], []);
  const getOverheadMb = (measure: 'residentMb' | 'footprintMb'): number =>
    Math.max(...runs.map((run) => run[measure])) - emptyRun[measure];

  console.log(`Stations: ${parseStationInformation(bodies.station_information ?? '').length}`);
  console.log(`Script: ${Math.round(script.length / 1024)} KB`);
  console.log(`jsc and Node return the same timeline in ${LANGUAGES.join(', ')}`);
  console.log(`Peak footprint over an empty script: ${getOverheadMb('footprintMb').toFixed(1)} MB`);
  console.log(`Including shared library pages: ${getOverheadMb('residentMb').toFixed(1)} MB`);
  ok(getOverheadMb('footprintMb') < FOOTPRINT_BUDGET_MB, `Budget: ${FOOTPRINT_BUDGET_MB} MB`);
}

async function runCheck(): Promise<void> {
  const { feed } = parseArgs({ options: { feed: { type: 'string' } } }).values;
  const workingDirectory = mkdtempSync(path.join(tmpdir(), 'ios-script-'));
  try {
    await checkScript(feed ? readBodies(feed) : generateBodies(), workingDirectory);
  } finally {
    rmSync(workingDirectory, { recursive: true });
  }
}

runCheck().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
