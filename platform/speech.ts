import * as ExpoSpeech from 'expo-speech';
import type { Speech } from '@/lib/actions/action-services';

export const speech: Speech = {
  async speak(text, language) {
    // expo-speech queues an utterance behind the current one.
    await ExpoSpeech.stop();
    await new Promise<void>((resolve, reject) => {
      const onEnd = (): void => resolve();
      ExpoSpeech.speak(text, { language, onDone: onEnd, onStopped: onEnd, onError: reject });
    });
  },
  stop: () => void ExpoSpeech.stop(),
};
