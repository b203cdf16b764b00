import { users } from '@domain/account/collections';
import type { CarrierSettings } from '@domain/carrier/settings';
import * as calls from '@domain/desk/calls';
import { auditLog, goodwillDays } from '@domain/desk/collections';
import { deskPolicy } from '@domain/desk/policy';
import { withAdjustment } from '@domain/line/adjustment';
import { lines } from '@domain/line/collections';
import { lineAt } from '@domain/line/lineAt';
import { isUnlimited } from '@domain/line/product';
import { refuse, succeed } from '@domain/result';
import { dayOf } from '@domain/time';
import { MB_PER_GB } from '@domain/units';
import { handle } from '../core/handle';
import { transact } from '../core/transact';
import { putLine } from '../line/lineStore';
import { record } from './record';

type Given = { day: string; gb: number } | undefined;

const givenToday = (given: Given, nowMs: number) =>
  given?.day === dayOf(nowMs) ? given.gb : 0;

export const goodwillLeftGB = (
  given: Given,
  { agents }: CarrierSettings,
  nowMs: number,
) => Math.max(0, agents.dailyGoodwillGB - givenToday(given, nowMs));

export const giveGoodwill = handle(
  calls.giveGoodwill,
  ({ id, line: number, gb, reason }, context) =>
    transact(async tx => {
      const { caller, nowMs } = context;
      const dayDoc = goodwillDays().doc(caller.uid);
      const detail = `${gb} GB`;
      const [earlier, stored, given] = await tx.read(
        auditLog().doc(id),
        lines().doc(number),
        dayDoc,
      );
      if (earlier) {
        return earlier.number === number && earlier.detail === detail
          ? succeed({})
          : refuse('id_conflict');
      }
      if (!stored) {
        return refuse('not_found');
      }
      const line = lineAt(stored, nowMs);
      if (isUnlimited(line, 'dataMB')) {
        return refuse('unlimited_line');
      }
      if (gb > goodwillLeftGB(given, tx.settings, nowMs)) {
        return refuse('goodwill_ceiling');
      }
      const adjusted = withAdjustment(line, {
        id,
        goodwill: true,
        dataMB: gb * MB_PER_GB,
        expiresAtMs: line.asOfMs + deskPolicy.goodwillLifeMs,
      });
      if (!adjusted.ok) {
        return refuse('not_found');
      }
      const [holder] = await tx.read(users().doc(line.owner.uid));
      putLine(tx, adjusted.line);
      tx.put(dayDoc, { day: dayOf(nowMs), gb: givenToday(given, nowMs) + gb });
      await record(
        tx,
        context,
        { action: 'goodwill', dni: holder!.dni, number, detail, reason },
        id,
      );
      return succeed({});
    }),
);
