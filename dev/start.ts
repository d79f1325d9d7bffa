import { parseArgs } from 'node:util';
import { PREVIEW_ROOT, spawnExpo } from './servers/expo-cli';
import { startPreviewFeed } from './servers/preview-feed';

async function startPreview(): Promise<void> {
  const { values } = parseArgs({
    options: { feed: { type: 'string' }, port: { type: 'string', default: '8081' } },
  });
  const feed = await startPreviewFeed(Number(values.port), values.feed);
  const expo = spawnExpo(PREVIEW_ROOT, ['start', '--web', '--port', String(feed.pagePort)]);
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

  console.log(`\nDockbell preview: ${feed.pageUrl}`);
  console.log(`Stations: ${values.feed ?? 'generated'}. The first load takes about a minute.\n`);
}

startPreview().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
