import { useCallback, useEffect, useRef, useState } from 'react';
import { useAppStores } from './use-app-stores';

interface SpeechControls {
  status: 'idle' | 'speaking' | 'failed';
  /** Speaks in the app's language, interrupting any earlier text. */
  speakText(text: string): Promise<void>;
  stopSpeech(): void;
}

/** Speech stops when the calling component unmounts. */
export function useSpeech(): SpeechControls {
  const { services, locale, diagnostics } = useAppStores();
  const { speech } = services;
  const [status, setStatus] = useState<SpeechControls['status']>('idle');
  const latestUtteranceId = useRef(0);

  useEffect(() => speech.stop, [speech]);

  const speakText = useCallback(
    async (text: string) => {
      latestUtteranceId.current += 1;
      const utteranceId = latestUtteranceId.current;
      setStatus('speaking');
      try {
        await speech.speak(text, locale.getState().language);
        if (utteranceId === latestUtteranceId.current) setStatus('idle');
      } catch (error) {
        diagnostics.recordError('action', error);
        setStatus('failed');
      }
    },
    [speech, locale, diagnostics],
  );

  function stopSpeech(): void {
    speech.stop();
    setStatus('idle');
  }

  return { status, speakText, stopSpeech };
}
