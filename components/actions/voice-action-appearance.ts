import type { IconName } from '@/components/ui/icon';
import type { ColorName } from '@/constants/theme';
import type { VoiceAction } from '@/lib/actions/voice-actions';

export const VOICE_ACTION_APPEARANCE: Record<VoiceAction, { icon: IconName; color: ColorName }> = {
  showStationsNear: { icon: 'place', color: 'brand' },
  startWatch: { icon: 'notifications-active', color: 'dock' },
  getNearestStations: { icon: 'near-me', color: 'ebike' },
};
