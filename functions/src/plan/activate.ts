import type { Doc } from '@domain/collection';
import { lines } from '@domain/line/collections';
import { trialPolicy } from '@domain/line/cycle';
import type { Line } from '@domain/line/product';
import { payPlan, planOfferOf } from '@domain/line/renewal';
import * as calls from '@domain/plan/calls';
import {
  activations,
  packages,
  type Activation,
} from '@domain/plan/collections';
import { checkBalanceSale } from '@domain/plan/packages';
import { startTrial, trialEndMs } from '@domain/plan/trial';
import { refuse, succeed, type Result } from '@domain/result';
import { startOfDayMs } from '@domain/time';
import { handle, type Context } from '../core/handle';
import { transact, type Tx } from '../core/transact';
import { ownLine, putLine } from '../line/lineStore';
import { once } from '../once/once';
import { deliverPackage } from './deliverPackage';

interface Request {
  id: string;
  line: string;
  terms: unknown[];
  /** What `grant` reads, so that it joins the one batched read. */
  needs?: Doc<unknown>[];
}

/** Runs `grant` on the caller's own line, at most once under the id. */
const activate = <Reply extends Result<{ activation: Activation }, string>>(
  { id, line: number, terms, needs = [] }: Request,
  context: Context,
  grant: (tx: Tx, line: Line) => Promise<Reply>,
) =>
  transact(async tx => {
    const call = once<Activation>(id, 'activation', [number, terms], context);
    const [earlier, stored] = await tx.read(
      call.doc,
      lines().doc(number),
      ...needs,
    );
    if (earlier) {
      const activation = await call.replay(tx, earlier);
      return activation ? succeed({ activation }) : refuse('id_conflict');
    }
    const line = ownLine(stored, context);
    if (!line) {
      return refuse('not_your_line');
    }
    const reply = await grant(tx, line);
    if (reply.ok) {
      call.record(tx, activations(line.owner.uid).doc(id));
    }
    return reply;
  });

export const activatePackage = handle(
  calls.activatePackage,
  ({ packageId, priceCents, ...input }, context) => {
    const packageDoc = packages().doc(packageId);
    const terms = ['package', packageId, priceCents];
    const request = { ...input, terms, needs: [packageDoc] };
    return activate(request, context, async (tx, line) => {
      const [pack] = await tx.read(packageDoc);
      if (!pack) {
        return refuse('package_unavailable');
      }
      if (pack.priceCents !== priceCents) {
        return refuse('price_changed');
      }
      const reason = checkBalanceSale(line, pack);
      if (reason) {
        return refuse(reason);
      }
      const activation = deliverPackage(tx, line, {
        id: input.id,
        pack,
        paidWith: 'balance',
      });
      return succeed({ activation });
    });
  },
);

function putActivation(tx: Tx, line: Line, activation: Activation) {
  putLine(tx, line);
  tx.put(activations(line.owner.uid).doc(activation.id), activation);
  return succeed({ activation });
}

export const activateTrial = handle(calls.activateTrial, (input, context) =>
  activate({ ...input, terms: ['trial'] }, context, async (tx, line) => {
    const started = startTrial(line, input.id, tx.settings);
    if (!started.ok) {
      return started;
    }
    return putActivation(tx, started.line, {
      ...input,
      kind: 'trial',
      createdAtMs: line.asOfMs,
      endsAtMs: trialEndMs(line),
      dataMB: trialPolicy.dataMB,
      priceCents: 0,
    });
  }),
);

export const renewPlan = handle(calls.renewPlan, (input, context) =>
  activate({ ...input, terms: ['renewal'] }, context, async (tx, line) => {
    const paid =
      line.status === 'suspended'
        ? refuse('line_suspended')
        : payPlan(line, input.id);
    if (!paid.ok) {
      return paid;
    }
    const { dataMB, priceCents } = planOfferOf(line);
    return putActivation(tx, paid.line, {
      ...input,
      kind: 'renewal',
      createdAtMs: line.asOfMs,
      endsAtMs: startOfDayMs(line.cycle.renewsOn),
      dataMB,
      priceCents,
    });
  }),
);
