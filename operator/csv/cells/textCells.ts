import { emailField, MOST_CHARACTERS } from '@domain/imports/fields';
import { refuse, succeed } from '@domain/result';
import { fold, tidy } from '@domain/text';
import { SPANISH_VALUES } from '../spanish';
import { valueOr, type Cell } from './Cell';

export const textCell: Cell<string> = {
  read(text) {
    // What is left of "á" after a program has read it in the wrong encoding.
    if (/\ufffd|[ÂÃ][\u0080-\u00bf‘“‰š]|\p{L}[‚¡¢£¤¥‡œ„]\p{L}/u.test(text)) {
      return refuse('has damaged accents: export the file again as UTF-8');
    }
    return text.length > MOST_CHARACTERS
      ? refuse(`is longer than ${MOST_CHARACTERS} characters`)
      : succeed({
          value: text
            .normalize()
            .replace(/[\s\p{Cc}]+/gu, ' ')
            .trim(),
        });
  },
};

export const emailCell: Cell<string> = {
  read: text =>
    valueOr(emailField.safeParse(tidy(text)).data, 'is not an email address'),
};

/** "Data MB", "data_mb" and "dataMB" are one name. */
export const keyOf = (name: string) => fold(name).replace(/[^a-z0-9]/g, '');

export function choiceCell<const Choice extends string>(
  choices: readonly Choice[],
): Cell<Choice> {
  const byKey = new Map(
    choices.flatMap(choice =>
      [choice, ...(SPANISH_VALUES[choice] ?? [])].map(
        name => [keyOf(name), choice] as const,
      ),
    ),
  );
  return {
    read: text =>
      valueOr(byKey.get(keyOf(text)), `is not one of ${choices.join(', ')}`),
  };
}
