import type { TFunction } from 'i18next';
import type { DeviceInfo } from '@/lib/services';

export const VOICE_ACTIONS = ['showStationsNear', 'startWatch', 'getNearestStations'] as const;
export type VoiceAction = (typeof VOICE_ACTIONS)[number];

/** Google Assistant matches custom intents in en-US only. `$address` stands for a label. */
export const ASSISTANT_QUERY_PATTERNS: Record<VoiceAction, string> = {
  showStationsNear: 'show stations near $address',
  startWatch: 'notify me when approaching $address',
  getNearestStations: 'get nearest stations',
};

/** Returns what the rider says to the assistant of `os` to run `action` for `label`. */
export function formatVoicePhrase(
  action: VoiceAction,
  label: string,
  os: DeviceInfo['os'],
  t: TFunction,
): string {
  if (os === 'ios') return t(`actions.phrases.${action}`, { address: label });
  return `Open Dockbell and ${ASSISTANT_QUERY_PATTERNS[action].replace('$address', () => label)}`;
}
