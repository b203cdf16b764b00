import { z } from 'zod';
import { parseDni } from '../identity/dni';
import { parsePhone } from '../identity/phone';
import { parseProductNumber } from '../identity/productNumber';

export const MOST_CHARACTERS = 200;
export const MOST_COUNT = 999_999_999;
const MOST_CENTS = 10 ** 14;

/** Text in any spelling that `parse` knows, as it is stored. */
const spelled = (parse: (text: string) => string | null, message: string) =>
  z
    .string()
    .max(MOST_CHARACTERS)
    .transform((text, context) => {
      const value = parse(text);
      if (value === null) {
        context.addIssue({ code: 'custom', message, fatal: true });
      }
      return value ?? z.NEVER;
    });

export const numberField = spelled(
  parseProductNumber,
  'is not a phone or service number',
);

export const dniField = spelled(parseDni, 'is not a DNI, CUIL or CUIT');

export const phoneField = spelled(text => {
  const phone = parsePhone(text);
  return phone.ok ? phone.number : null;
}, 'is not an Argentine phone number');

export const textField = z.string().trim().min(1).max(MOST_CHARACTERS);

export const emailField = z.string().max(MOST_CHARACTERS).email().toLowerCase();

export const dayField = z
  .string()
  .date()
  .regex(/^(19|20)/, 'is not in this century or the last');

export const signedCountField = z
  .number()
  .int()
  .min(-MOST_COUNT)
  .max(MOST_COUNT);
export const countField = signedCountField.nonnegative();

export const signedCentsField = z
  .number()
  .int()
  .min(-MOST_CENTS)
  .max(MOST_CENTS);
export const centsField = signedCentsField.nonnegative();

/** For `superRefine`: `causesOf` gives, by field, what is wrong with it in view of the others. */
export const checking =
  <R>(causesOf: (record: R) => { [Field in keyof R]?: string | false }) =>
  (record: R, context: z.RefinementCtx) => {
    for (const [field, message] of Object.entries(causesOf(record))) {
      if (typeof message === 'string') {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    }
  };
