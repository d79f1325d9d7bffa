import path from 'node:path';
import { buildSync } from 'esbuild';

/** The global variable that holds the exports of the script. */
export const SCRIPT_GLOBAL_NAME = 'DockbellScript';

/** Bundles the script that the iOS widget and App Intent evaluate in JavaScriptCore. */
export function buildWidgetScript(): string {
  const { outputFiles } = buildSync({
    absWorkingDir: path.join(__dirname, '..'),
    entryPoints: ['widgets/ios/script-entry.ts'],
    bundle: true,
    format: 'iife',
    globalName: SCRIPT_GLOBAL_NAME,
    target: 'ios16.4',
    minify: true,
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}
