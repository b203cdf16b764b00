import { groupBy } from '../groupBy';
import { fold } from '../text';
import type { ProductRecord } from './productRecord';
import { refused, type Refused } from './verdict';

/** "FERNANDEZ, Lucia" and "Lucía Fernández" agree. */
const gistOf = (text: string) => fold(text).split(/[ ,]+/).sort().join(' ');

/**
 * Each DNI's name, and the records that contradict an earlier one of their DNI:
 * they may be of two people, who must not share an account.
 */
export function compareHolders(records: readonly ProductRecord[]) {
  const names = new Map<string, string>();
  const refusals = new Map<ProductRecord, Refused>();
  for (const [dni, own] of groupBy(records, record => record.dni)) {
    names.set(dni, own[0].name);
    for (const field of ['email', 'mobile', 'name'] as const) {
      const [first, ...later] = own.filter(record => record[field]);
      for (const record of later) {
        if (gistOf(record[field]!) !== gistOf(first![field]!)) {
          const cause = `differs from that of ${first!.number}, which is also for DNI ${dni}`;
          refusals.set(record, refused('holder_differs', field, cause));
        }
      }
    }
  }
  return { names, refusals };
}

/** What a whole import says of mobiles, which may pass from one of its holders to another. */
export function surveyMobiles(records: Iterable<ProductRecord>) {
  const mobileByDni = new Map<string, string>();
  const dniByMobile = new Map<string, string>();
  const handovers = new Map<string, { dni: string; previousDni: string }>();
  for (const { dni, mobile, number, previousDni } of records) {
    if (mobile && !mobileByDni.has(dni)) {
      mobileByDni.set(dni, mobile);
      dniByMobile.set(mobile, dniByMobile.get(mobile) ?? dni);
    }
    if (previousDni && previousDni !== dni) {
      handovers.set(number, { dni, previousDni });
    }
  }
  return { mobileByDni, dniByMobile, handovers };
}
export type MobileSurvey = ReturnType<typeof surveyMobiles>;
