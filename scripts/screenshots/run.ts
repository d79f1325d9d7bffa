import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import type { Browser } from '@playwright/test';
import { openApp, type AppOptions } from '@/dev/driver/open-app';
import { runWithPreview } from '@/dev/driver/run-with-preview';
import { REPOSITORY_ROOT } from '@/dev/servers/expo-cli';
import { findControlFaults } from './find-control-faults';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'screenshots');
const NARROW_SIZE = { width: 320, height: 640 };

const VARIANTS: Record<string, AppOptions> = {
  light: {},
  dark: { colorScheme: 'dark' },
  'narrow-fr': { size: NARROW_SIZE, language: 'fr' },
  'narrow-ca': { size: NARROW_SIZE, language: 'ca' },
  'large-text': { textScale: 2 },
  android: { phone: { os: 'android' }, language: 'es' },
};

interface Job {
  /** The name of the scene's file, without its extension. */
  feature: string;
  scene: Scene;
  variant: string;
}

/** Lists the scenes whose "<feature>/<name>" starts with one of `prefixes`, or all scenes. */
async function listJobs(prefixes: string[], variants: string[]): Promise<Job[]> {
  const isSelected = (predicate: (prefix: string) => boolean): boolean =>
    prefixes.length === 0 || prefixes.some(predicate);
  const jobs: Job[] = [];
  for (const fileName of readdirSync(SCENE_DIRECTORY)) {
    const feature = path.basename(fileName, '.ts');
    if (!isSelected((prefix) => prefix.split('/')[0] === feature)) continue;
    const { scenes }: { scenes: Scene[] } = await import(
      pathToFileURL(path.join(SCENE_DIRECTORY, fileName)).href
    );
    for (const scene of scenes) {
      if (!isSelected((prefix) => `${feature}/${scene.name}`.startsWith(prefix))) continue;
      jobs.push(...variants.map((variant) => ({ feature, scene, variant })));
    }
  }
  return jobs;
}

/** Returns the errors of the scene and of its page. */
async function captureScene(browser: Browser, url: string, job: Job): Promise<string[]> {
  const { feature, scene, variant } = job;
  const phone = { ...VARIANTS[variant]?.phone, ...scene.options?.phone };
  const app = await openApp(browser, url, { ...VARIANTS[variant], ...scene.options, phone });

  async function capture(name: string): Promise<void> {
    const filePath = path.join(OUTPUT_DIRECTORY, feature, `${name}.${variant}.png`);
    await app.waitForIdle();
    await app.page.screenshot({ path: filePath });
    app.errors.push(...(await findControlFaults(app.page)));
    console.log(path.relative(REPOSITORY_ROOT, filePath));
  }

  try {
    await scene.run?.(app, capture);
    await capture(scene.name);
    return app.errors;
  } catch (error) {
    await capture(`${scene.name}.failed`);
    return [String(error), ...app.errors];
  } finally {
    await app.close();
  }
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { variants: { type: 'string', default: 'light,dark' } },
  });
  const variantNames = Object.keys(VARIANTS);
  const variants = values.variants === 'all' ? variantNames : values.variants.split(',');
  if (!variants.every((variant) => variantNames.includes(variant))) {
    throw new Error(`--variants takes "all" or a list of ${variantNames.join(', ')}`);
  }
  const jobs = await listJobs(positionals, variants);
  if (jobs.length === 0) throw new Error(`No scene matches ${positionals.join(', ')}`);

  await runWithPreview(async (browser, url) => {
    for (const job of jobs) {
      for (const error of new Set(await captureScene(browser, url, job))) {
        console.error(`${job.feature}/${job.scene.name} (${job.variant}): ${error}`);
        process.exitCode = 1;
      }
    }
  });
}

captureScreenshots().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
