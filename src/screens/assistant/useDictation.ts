import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dictation } from '../../services/speech/Dictate';
import { startDictation } from '../../services/speech/startDictation';
import type { DraftState } from '../../components/thread/useDraft';

/** Speech goes into the draft, after what it holds, for the customer to check and send. */
export function useDictation(draft: DraftState, onUnavailable: () => void) {
  const { t } = useTranslation();
  const dictation = useRef<Dictation>(null);
  const [listening, setListening] = useState(false);
  const [failure, setFailure] = useState<'unavailable' | 'not_heard'>();

  const cancel = useCallback(() => {
    dictation.current?.cancel();
    dictation.current = null;
    setListening(false);
    setFailure(undefined);
  }, []);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  function start() {
    cancel();
    setListening(true);
    let heard = false;
    dictation.current = startDictation(t('format.locale'), {
      onText(text) {
        heard = true;
        draft.type(`${draft.text} ${text}`.trimStart());
      },
      onEnd(failed) {
        setListening(false);
        // Recognisers also report errors for being stopped.
        if (failed && !heard) {
          setFailure(failed);
          if (failed === 'unavailable') {
            onUnavailable();
          }
        }
      },
    });
  }

  function finish() {
    dictation.current?.finish();
    setListening(false);
  }

  return { listening, failure, toggle: listening ? finish : start, cancel };
}
