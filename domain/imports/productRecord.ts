import { z } from 'zod';
import { parsePhone } from '../identity/phone';
import { isMobile, PRODUCT_TYPES } from '../line/product';
import {
  centsField,
  checking,
  countField,
  dayField,
  dniField,
  emailField,
  numberField,
  phoneField,
  textField,
} from './fields';

export const PRODUCT_STATUSES = ['active', 'suspended', 'cancelled'] as const;

export const PHONE_CAUSES = {
  missing_area_code: 'has no area code',
  invalid_number: 'is not an Argentine phone number',
};

const allowance = countField.or(z.literal('unlimited')).nullish();

/** A product and its holder. An optional field that is absent keeps what is stored. */
export const productRecord = z
  .object({
    dni: dniField,
    name: textField,
    type: z.enum(PRODUCT_TYPES),
    number: numberField,
    plan: textField,
    priceCents: centsField,
    dataMB: allowance,
    minutes: allowance,
    sms: allowance,
    cycleStart: dayField,
    mobile: phoneField.nullish(),
    email: emailField.nullish(),
    balanceCents: centsField.nullish(),
    status: z.enum(PRODUCT_STATUSES).nullish(),
    previousDni: dniField.nullish(),
  })
  .strict()
  .superRefine(
    checking(record => {
      const phone =
        (isMobile(record) || record.type === 'landline') &&
        parsePhone(record.number);
      const needed = (amount: unknown = null) =>
        isMobile(record) && amount === null && 'is empty: write 0 for none';
      return {
        number:
          phone &&
          !phone.ok &&
          `"${record.number}" ${PHONE_CAUSES[phone.reason]}`,
        dataMB: needed(record.dataMB),
        minutes: needed(record.minutes),
        sms: needed(record.sms),
      };
    }),
  );
export type ProductRecord = z.output<typeof productRecord>;
