import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { FieldButton } from '../../components/FieldButton';
import { Composer } from '../../components/thread/Composer';
import type { DraftState } from '../../components/thread/useDraft';
import { useDictation } from './useDictation';

/** The chat's composer: one line, sent with Return, and a microphone. */
export function QuestionBox({ draft }: { draft: DraftState }) {
  const { t } = useTranslation('assistant');
  const input = useRef<TextInput>(null);
  const { listening, failure, toggle, cancel } = useDictation(draft, () =>
    input.current?.focus(),
  );
  const state = listening ? 'listening' : failure;

  // Typing or sending takes over from the microphone.
  const byHand: DraftState = {
    ...draft,
    type(text) {
      cancel();
      draft.type(text);
    },
    send() {
      cancel();
      return draft.send();
    },
  };
  return (
    <Composer
      ref={input}
      draft={byHand}
      multiline={false}
      enterKeyHint="send"
      blurOnSubmit={false}
      onSubmitEditing={byHand.send}
      hint={state && t(`microphone.${state}`)}
      end={
        <FieldButton
          icon={listening ? 'stop-circle' : 'mic'}
          label={t(listening ? 'microphone.stop' : 'microphone.start')}
          onPress={toggle}
        />
      }
    />
  );
}
