import { startPreviewServer } from '@/dev/servers/exported-preview';

export default async function startServers() {
  const server = await startPreviewServer();
  // Playwright's workers inherit the environment.
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
