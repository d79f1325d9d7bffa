import { createContext, Script } from 'node:vm';
import { buildWidgetScript, SCRIPT_GLOBAL_NAME } from '@/plugins/widget-script';
import type { FeedBodies, FeedRequest, ScriptInput, Timeline } from '@/widgets/ios/timeline';
import type { TestPhone } from './test-phone';

const script = new Script(buildWidgetScript());

/**
 * Makes the calls of NearestStationsLoader.swift on the built script, in a context with only the
 * globals of the language. The stored snapshot is the one that the app published last.
 */
export async function loadIosTimeline(phone: TestPhone, overrides: Partial<ScriptInput> = {}) {
  const context = createContext();
  // V8 adds a console to every context.
  new Script('delete globalThis.console').runInContext(context);
  script.runInContext(context);
  const callFunction = (name: string, ...parameters: unknown[]) =>
    JSON.parse(context[SCRIPT_GLOBAL_NAME][name](...parameters));

  const requests: FeedRequest[] = [];
  async function loadBodies(nextRequests: FeedRequest[]) {
    const bodies: FeedBodies = {};
    for (const request of nextRequests) {
      requests.push(request);
      const response = await phone.feed.transport.fetchText(
        request.url,
        new AbortController().signal,
      );
      bodies[request.file] = response.status === 200 ? response.body : '';
    }
    return bodies;
  }

  const now = phone.clock.getNow();
  const { riderPoint, accuracyM, locale } = phone.state.getState();
  const published = phone.widgets.published.getState();
  const inputJson = JSON.stringify({
    snapshotJson: published ? JSON.stringify(published.snapshot) : undefined,
    position: riderPoint ? { ...riderPoint, accuracyM, timestamp: now } : undefined,
    languageTags: locale.languageTags,
    now,
    ...overrides,
  } satisfies ScriptInput);

  const discoveryBodies = await loadBodies(callFunction('getDiscoveryRequests', inputJson));
  const dataBodies = await loadBodies(callFunction('getDataRequests', discoveryBodies));
  const bodies = { ...discoveryBodies, ...dataBodies };
  const timeline: Timeline = callFunction('getTimeline', inputJson, bodies);
  return { ...timeline, content: timeline.entries[0]!.content, requests };
}
