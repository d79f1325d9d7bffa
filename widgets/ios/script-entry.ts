// Entry of the script that Swift evaluates in JavaScriptCore, which has no fetch, timers or
// console. `inputJson` is a `ScriptInput`, and every export returns JSON.
import { buildTimeline, findDiscoveryRequest, listDataRequests } from './timeline';
import type { FeedBodies } from './timeline';

export function getDiscoveryRequests(inputJson: string): string {
  const request = findDiscoveryRequest(JSON.parse(inputJson));
  return JSON.stringify(request ? [request] : []);
}

export function getDataRequests(bodies: FeedBodies): string {
  return JSON.stringify(listDataRequests(bodies));
}

export function getTimeline(inputJson: string, bodies: FeedBodies): string {
  return JSON.stringify(buildTimeline(JSON.parse(inputJson), bodies));
}
