import { refuse, succeed, type Result } from '../result';
import { parseDni } from './dni';
import { parsePhone } from './phone';

/** What the sign-in field holds: a DNI, a CUIT or a phone number. None can be taken for another. */
export function parseLogin(
  input: string,
): Result<{ login: string }, 'invalid_login' | 'missing_area_code'> {
  const dni = parseDni(input);
  if (dni) {
    return succeed({ login: dni });
  }
  const phone = parsePhone(input);
  if (phone.ok) {
    return succeed({ login: phone.number });
  }
  return refuse(
    phone.reason === 'missing_area_code' ? phone.reason : 'invalid_login',
  );
}

/** A mobile as Firebase Auth wants it. */
export const authPhoneOf = (mobile: string) => `+549${mobile}`;
