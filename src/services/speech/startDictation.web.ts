import type { Dictate } from './Dictate';

/** The part of the Web Speech API in use here, which TypeScript does not declare. */
interface Recognition {
  lang: string;
  interimResults: boolean;
  onresult: ((event: { results: SpeechRecognitionResultList }) => void) | null;
  onerror: ((event: { error: string }) => void) | null;
  onend: (() => void) | null;
  start(): void;
  stop(): void;
  abort(): void;
}

const browser = globalThis as {
  webkitSpeechRecognition?: new () => Recognition;
};

export const startDictation: Dictate = (locale, { onText, onEnd }) => {
  if (!browser.webkitSpeechRecognition) {
    onEnd('unavailable');
    return { finish() {}, cancel() {} };
  }
  const recognition = new browser.webkitSpeechRecognition();
  recognition.lang = locale;
  recognition.interimResults = true;
  recognition.onresult = ({ results }) =>
    onText(Array.from(results, result => result[0]?.transcript).join(''));
  recognition.onerror = ({ error }) =>
    onEnd(error === 'no-speech' ? 'not_heard' : 'unavailable');
  recognition.onend = () => onEnd();
  recognition.start();

  return {
    finish: () => recognition.stop(),
    cancel() {
      recognition.onresult = recognition.onerror = recognition.onend = null;
      recognition.abort();
    },
  };
};
