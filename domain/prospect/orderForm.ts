import { z } from 'zod';
import { typedNumber } from '../contract';
import { parseDni } from '../identity/dni';
import { parsePhone, PHONE_REASONS } from '../identity/phone';
import { tidy } from '../text';
import { isWholeAddress } from './isWholeAddress';
import { prospectPolicy } from './policy';

const most = prospectPolicy.mostCharacters;

export const orderFormSchema = z.object({
  fullName: z.string().max(most.fullName),
  dni: z.string().max(most.dni),
  address: z.string().max(most.address),
  port: z.boolean(),
  portNumber: typedNumber.nullish(),
  donorCarrier: z.string().max(most.donorCarrier).nullish(),
});
export type OrderForm = z.infer<typeof orderFormSchema>;

export const ORDER_FORM_REASONS = [
  'name_incomplete',
  'invalid_dni',
  'address_incomplete',
  'port_number_required',
  ...PHONE_REASONS,
  'donor_required',
] as const;

interface Problem {
  field: keyof OrderForm;
  reason: (typeof ORDER_FORM_REASONS)[number];
}

const hasTwoWords = (text: string) => /\p{L}.*[\s,].*\p{L}/u.test(text);

/** What the form orders, cleaned up. The terms hold only if there are no problems. */
export function readOrderForm({ port, ...form }: OrderForm) {
  const phone = parsePhone(form.portNumber ?? '');
  const terms = {
    fullName: tidy(form.fullName),
    dni: parseDni(form.dni) ?? '',
    address: tidy(form.address),
    port,
    portNumber: port && phone.ok ? phone.number : null,
    donorCarrier: (port && tidy(form.donorCarrier ?? '')) || null,
  };

  const problems: Problem[] = [];
  if (!hasTwoWords(terms.fullName)) {
    problems.push({ field: 'fullName', reason: 'name_incomplete' });
  }
  if (!terms.dni) {
    problems.push({ field: 'dni', reason: 'invalid_dni' });
  }
  if (!isWholeAddress(terms.address)) {
    problems.push({ field: 'address', reason: 'address_incomplete' });
  }
  if (port && !phone.ok) {
    const typed = tidy(form.portNumber ?? '');
    problems.push({
      field: 'portNumber',
      reason: typed ? phone.reason : 'port_number_required',
    });
  }
  if (port && !terms.donorCarrier) {
    problems.push({ field: 'donorCarrier', reason: 'donor_required' });
  }
  return { terms, problems };
}
export type OrderTerms = ReturnType<typeof readOrderForm>['terms'];
