import type { SpeechResultsEvent } from '@react-native-voice/voice';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Dictate } from './Dictate';

type Voice = typeof import('@react-native-voice/voice').default;

/** Android's ERROR_SPEECH_TIMEOUT and ERROR_NO_MATCH, and how iOS reports silence. */
const NOT_HEARD = ['6', '7', 'recognition_fail'];

/** Apple's recogniser has Latin American Spanish, but not Argentina's. */
const recognised = (locale: string) =>
  Platform.OS === 'ios' && locale === 'es-AR' ? 'es-419' : locale;

const ignore = () => {};

/** iOS asks by itself, when the library first listens. */
const mayRecord = async () =>
  Platform.OS !== 'android' ||
  (await PermissionsAndroid.request('android.permission.RECORD_AUDIO')) ===
    'granted';

export const startDictation: Dictate = (locale, { onText, onEnd }) => {
  let listener = { onText, onEnd };
  let voice: Voice | undefined;
  let wanted = true;

  async function listen() {
    // The library throws as it loads on a phone that lacks its native module.
    const library: Voice = require('@react-native-voice/voice').default;
    if (!(await mayRecord()) || !(await library.isAvailable())) {
      return listener.onEnd('unavailable');
    }
    // It binds handlers only at the first start after being destroyed.
    await library.destroy();
    if (!wanted) {
      return;
    }
    const report = ({ value }: SpeechResultsEvent) =>
      value?.[0] && listener.onText(value[0]);
    voice = library;
    voice.onSpeechPartialResults = report;
    voice.onSpeechResults = report;
    voice.onSpeechEnd = () => listener.onEnd();
    voice.onSpeechError = ({ error }) =>
      listener.onEnd(
        NOT_HEARD.includes(error?.code ?? '') ? 'not_heard' : 'unavailable',
      );
    await voice.start(recognised(locale));
  }
  listen().catch(() => listener.onEnd('unavailable'));

  return {
    finish() {
      wanted = false;
      voice?.stop().catch(ignore);
    },
    cancel() {
      wanted = false;
      listener = { onText: ignore, onEnd: ignore };
      voice?.destroy().catch(ignore);
    },
  };
};
