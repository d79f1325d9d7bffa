import * as v from 'valibot';
import { LINK_PATHS, LINK_SCHEME, type AddressActionKind } from './action-links';

export type ParsedLink =
  | { kind: 'openApp' }
  | { kind: 'getNearestStations' }
  /** `networkId` is null when the link means the selected network. */
  | { kind: 'showStation'; stationId: string; networkId: string | null }
  /** `address` is an id or a label. */
  | { kind: AddressActionKind; address: string }
  | { kind: 'unknownPath' | 'malformed' };

const MAX_PARAMETER_LENGTH = 200;

/** The native development client handles these links itself, and they also reach JavaScript. */
const DEVELOPMENT_CLIENT_PATH = 'expo-development-client';

const LINK_PATTERN = /^([a-z][a-z\d+.-]*):\/*([^?#]*)(?:\?([^#]*))?/i;

/** Excludes control characters and bidirectional overrides, since messages quote the value. */
const PRINTABLE_TEXT_PATTERN = /^[^\p{Cc}\u202a-\u202e\u2066-\u2069]*$/u;

const parameterSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty(),
  v.maxLength(MAX_PARAMETER_LENGTH),
  v.regex(PRINTABLE_TEXT_PATTERN),
);
const stationQuerySchema = v.object({ id: parameterSchema, network: v.optional(parameterSchema) });
const addressQuerySchema = v.object({ address: parameterSchema });

/** Classifies any link that the system hands to the app. Unknown parameters are ignored. */
export function parseLink(link: string): ParsedLink {
  const [, scheme = '', rawPath = '', query = ''] = LINK_PATTERN.exec(link.trim()) ?? [];
  const path = rawPath.replace(/\/$/, '').toLowerCase();
  if (path === DEVELOPMENT_CLIENT_PATH) return { kind: 'openApp' };
  if (scheme.toLowerCase() !== LINK_SCHEME) return { kind: 'unknownPath' };

  switch (path) {
    case '':
      return { kind: 'openApp' };
    case LINK_PATHS.getNearestStations:
      return { kind: 'getNearestStations' };
    case LINK_PATHS.showStation:
      return parseStationLink(query);
    case LINK_PATHS.showStationsNear:
      return parseAddressLink('showStationsNear', query);
    case LINK_PATHS.startWatch:
      return parseAddressLink('startWatch', query);
    default:
      return { kind: 'unknownPath' };
  }
}

function parseStationLink(query: string): ParsedLink {
  const { success, output } = v.safeParse(stationQuerySchema, parseQuery(query));
  if (!success) return { kind: 'malformed' };
  return { kind: 'showStation', stationId: output.id, networkId: output.network ?? null };
}

function parseAddressLink(kind: AddressActionKind, query: string): ParsedLink {
  const { success, output } = v.safeParse(addressQuerySchema, parseQuery(query));
  return success ? { kind, address: output.address } : { kind: 'malformed' };
}

/** Returns null for a repeated name or an invalid escape, both of which URLSearchParams accepts. */
function parseQuery(query: string): Record<string, string> | null {
  const parameters = new Map<string, string>();
  for (const pair of query.split('&').filter(Boolean)) {
    const [name = '', ...valueParts] = pair.split('=');
    if (parameters.has(name)) return null;
    try {
      parameters.set(name, decodeURIComponent(valueParts.join('=').replaceAll('+', ' ')));
    } catch {
      return null;
    }
  }
  return Object.fromEntries(parameters);
}
