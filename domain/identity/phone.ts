import {
  parsePhoneNumberFromString,
  type MetadataJson,
} from 'libphonenumber-js/core';
import { refuse, succeed, type Result } from '../result';
import { tidy } from '../text';
import argentina from './phoneMetadata.json';

export const PHONE_REASONS = ['invalid_number', 'missing_area_code'] as const;
export type PhoneReason = (typeof PHONE_REASONS)[number];

const LINE_TYPES = ['FIXED_LINE', 'MOBILE', 'FIXED_LINE_OR_MOBILE'];
const WITHOUT_AREA_CODE = /^(?:(?:\+549?)?15)?([2-9]\d{5,7})$/;

const lookUp = (text: string) =>
  parsePhoneNumberFromString(
    text,
    { defaultCountry: 'AR', extract: false },
    argentina as MetadataJson,
  );

const dialled = (input: string) => tidy(input).replace(/^tel:|[\s().-]/gi, '');

/** The ten national digits of an Argentine line, however it is spelled. */
export function parsePhone(
  input: string,
): Result<{ number: string }, PhoneReason> {
  const digits = dialled(input);
  if (!/^\+?\d+$/.test(digits)) {
    return refuse('invalid_number');
  }
  // People combine the international 9 with the national 0 and 15.
  const phone = lookUp(digits.replace(/^(?:\+|00)?549?(?=\d{10})/, '+54'));
  if (phone && LINE_TYPES.includes(phone.getType() ?? '')) {
    return succeed({ number: phone.nationalNumber.slice(-10) });
  }
  return refuse(
    WITHOUT_AREA_CODE.test(digits) ? 'missing_area_code' : 'invalid_number',
  );
}

/** "11 5555-0142". A service number that is not a phone's stays as it is. */
export const formatPhone = (number: string) =>
  (/^\d{10}$/.test(number) &&
    lookUp(number)?.formatNational().replace(/^0/, '')) ||
  number;

/** The number that `input` would be in the area of `neighbour`, if it lacks only that. */
export function completeAreaCode(input: string, neighbour: string) {
  const local = WITHOUT_AREA_CODE.exec(dialled(input))?.[1];
  const [areaCode] = formatPhone(neighbour).split(' ');
  const phone = parsePhone(`${areaCode}${local}`);
  return phone.ok ? phone.number : null;
}
