export interface DictationListener {
  /** All that has been said so far. It may be corrected once more after `onEnd`. */
  onText(text: string): void;
  onEnd(failure?: 'unavailable' | 'not_heard'): void;
}

export interface Dictation {
  /** Closes the microphone, and still reports what was said. */
  finish(): void;
  /** Closes the microphone, and reports nothing more. */
  cancel(): void;
}

export type Dictate = (
  locale: string,
  listener: DictationListener,
) => Dictation;
