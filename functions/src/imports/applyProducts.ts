import pMap from 'p-map';
import { logins, users } from '@domain/account/collections';
import {
  compareHolders,
  surveyMobiles,
  type MobileSurvey,
} from '@domain/imports/holders';
import type { ProductOutcome } from '@domain/imports/importedProduct';
import type { ProductRecord } from '@domain/imports/productRecord';
import { recorded, unchanged, type Verdict } from '@domain/imports/verdict';
import { lines } from '@domain/line/collections';
import { forgetMobile, releaseMobile } from '../account/releaseMobile';
import type { Tx } from '../core/transact';
import type { Run } from './Import';
import { BUSY, inBatches, type Group } from './inBatches';
import { mobilesInTheWay, mobileTaken } from './products/mobiles';
import { saveAccount } from './products/saveAccount';
import { otherHolder, saveLine } from './products/saveLine';

const RELEASES_AT_ONCE = 10;

interface Importing extends Run, ReturnType<typeof compareHolders> {
  survey: MobileSurvey;
  /** By mobile, the account that must lose it before some holder can be saved. */
  toRelease: Map<string, string>;
}

const isGroup = <R>(records: R[]): records is Group<R> => records.length > 0;

/** Two round trips for the batch, after which `tx` answers the reads of all but a line that leaves its holder. */
async function readAhead(tx: Tx, records: ProductRecord[]) {
  const loginDocs = records
    .flatMap(({ dni, mobile, number }) => [dni, mobile ?? number])
    .map(logins().doc);
  await tx.read(...loginDocs, ...records.map(one => lines().doc(one.number)));
  const uids = loginDocs.flatMap(doc => tx.known(doc)?.uid ?? []);
  await tx.read(...uids.map(users().doc));
}

async function saveHolder(
  tx: Tx,
  records: Group<ProductRecord>,
  { names, survey, toRelease, nowMs, isRehearsal }: Importing,
) {
  const inTheWay = await mobilesInTheWay(tx, records, survey);
  if (isRehearsal) {
    await Promise.all(inTheWay.map(lost => forgetMobile(tx, ...lost)));
  } else if (inTheWay.length > 0) {
    inTheWay.forEach(lost => toRelease.set(...lost));
    return records.map(() => BUSY);
  }

  const name = names.get(records[0].dni)!;
  const account = await saveAccount(tx, { name, records }, survey, nowMs);
  const verdicts: Verdict<ProductOutcome>[] = [];
  for (const record of records) {
    const outcome = await saveLine(tx, record, account.owner, nowMs);
    if (outcome !== 'unchanged') {
      verdicts.push(recorded(outcome));
    } else {
      verdicts.push(
        account.isChanged ? recorded('updated') : unchanged(outcome),
      );
    }
  }
  return verdicts;
}

async function applyHolder(
  tx: Tx,
  records: ProductRecord[],
  importing: Importing,
) {
  const refusals = await Promise.all(
    records.map(
      async record =>
        (await otherHolder(tx, record)) ??
        importing.refusals.get(record) ??
        mobileTaken(tx, record, importing.survey),
    ),
  );
  const taken = records.filter((_, at) => !refusals[at]);
  const saved = isGroup(taken) ? await saveHolder(tx, taken, importing) : [];
  return refusals.map(refusal => refusal ?? saved.shift()!);
}

/**
 * An `Import` of products and their holders.
 *
 * @param survey That of the whole file, if `records` are only some of its holders.
 */
export async function applyProducts(
  records: readonly ProductRecord[],
  run: Run,
  survey = surveyMobiles(records),
): Promise<Verdict<ProductOutcome>[]> {
  const toRelease: Importing['toRelease'] = new Map();
  const importing = { ...run, ...compareHolders(records), survey, toRelease };
  const apply = (some: readonly ProductRecord[]) =>
    inBatches(some, run, {
      keyOf: ({ dni }) => dni,
      writesOf: group => 3 + 4 * group.length,
      async work(tx, groups) {
        await readAhead(tx, groups.flat());
        // A line or a mobile may pass between two holders, so they take turns.
        return pMap(groups, group => applyHolder(tx, group, importing), {
          concurrency: 1,
        });
      },
    });

  const verdicts = await apply(records);
  if (toRelease.size === 0) {
    return verdicts;
  }
  // A release reaches Firebase Auth, so it can be no part of a batch.
  await pMap(toRelease, lost => releaseMobile(...lost, run.nowMs), {
    concurrency: RELEASES_AT_ONCE,
  });
  const again = await apply(records.filter((_, at) => verdicts[at] === BUSY));
  return verdicts.map(verdict => (verdict === BUSY ? again.shift()! : verdict));
}
