import { logins, users } from '@domain/account/collections';
import type { MobileSurvey } from '@domain/imports/holders';
import type { ProductRecord } from '@domain/imports/productRecord';
import { refused } from '@domain/imports/verdict';
import { lines } from '@domain/line/collections';
import { isMobile } from '@domain/line/product';
import type { Tx } from '../../core/transact';
import type { Group } from '../inBatches';

/** The account of a DNI, or the one whose codes go to a mobile. */
export async function accountOf(tx: Tx, login: string) {
  const [known] = await tx.read(logins().doc(login));
  const [user] = known ? await tx.read(users().doc(known.uid)) : [];
  return known && user && { uid: known.uid, user };
}

/** True if the import is about to hand a number to somebody other than `dni`. */
async function isMovingFrom(
  tx: Tx,
  dni: string,
  number: string,
  { handovers }: MobileSurvey,
) {
  const handover = handovers.get(number);
  if (!handover || handover.dni === dni) {
    return false;
  }
  const [line, previous] = await tx.read(
    lines().doc(number),
    logins().doc(handover.previousDni),
  );
  return Boolean(line && line.owner.uid === previous?.uid);
}

/** A holder loses their mobile when the import gives them another, or gives the line to somebody else. */
const loses = (tx: Tx, dni: string, mobile: string, survey: MobileSurvey) =>
  (survey.mobileByDni.get(dni) ?? mobile) !== mobile ||
  isMovingFrom(tx, dni, mobile, survey);

/** Refuses a record whose `mobile` would send its holder's codes to somebody else. */
export async function mobileTaken(
  tx: Tx,
  { dni, mobile }: ProductRecord,
  survey: MobileSurvey,
) {
  if (!mobile) {
    return undefined;
  }
  const refusal = (cause: string) =>
    refused('mobile_taken', 'mobile', `"${mobile}" ${cause}`);
  const presentDni = (await accountOf(tx, mobile))?.user.dni;
  if (presentDni === dni) {
    return (await isMovingFrom(tx, dni, mobile, survey))
      ? refusal(
          "moves to another DNI in this import, so it cannot keep getting this holder's codes",
        )
      : undefined;
  }
  const rival = survey.dniByMobile.get(mobile);
  if (rival !== dni) {
    return refusal(`is also given as the mobile of DNI ${rival}`);
  }
  return presentDni && !(await loses(tx, presentDni, mobile, survey))
    ? refusal(
        "already gets another DNI's sign-in codes: give that holder a different mobile",
      )
    : undefined;
}

/** The mobiles that must be released before one holder's records are written, each with the account that loses it. */
export async function mobilesInTheWay(
  tx: Tx,
  records: Group<ProductRecord>,
  survey: MobileSurvey,
) {
  const concerned = new Set([
    records[0].dni,
    ...records.flatMap(({ mobile }) => mobile ?? []),
    ...records.flatMap(({ number, previousDni }) =>
      previousDni ? number : [],
    ),
  ]);
  const lost: [mobile: string, uid: string][] = [];
  for (const login of concerned) {
    const { uid, user } = (await accountOf(tx, login)) ?? {};
    if (
      uid &&
      user?.mobile &&
      (await loses(tx, user.dni, user.mobile, survey))
    ) {
      lost.push([user.mobile, uid]);
    }
  }
  return lost;
}

/**
 * Finds a mobile for an account with none: the stated one or else, of its own
 * lines in service, the first that is nobody else's.
 */
export async function claimMobile(
  tx: Tx,
  uid: string,
  records: ProductRecord[],
  { dniByMobile }: MobileSurvey,
) {
  const canServe = ({ type, number, status }: ProductRecord) =>
    isMobile({ type }) &&
    (status ?? tx.known(lines().doc(number))?.status) !== 'cancelled' &&
    !dniByMobile.has(number);
  const choices = [
    ...records.flatMap(({ mobile }) => mobile ?? []),
    ...records.filter(canServe).map(({ number }) => number),
  ];
  const taken = await tx.read(...choices.map(logins().doc));
  const mobile = choices.find((_, at) => !taken[at]) ?? null;
  if (mobile) {
    tx.put(logins().doc(mobile), { uid });
  }
  return mobile;
}
