import { z } from 'zod';
import { chatSchema } from '../assistant/chat';
import { billSchema } from '../billing/bill';
import { paymentSchema } from '../billing/payment';
import { movementSchema } from '../books/movement';
import { callId, defineCall, lineNumber } from '../contract';
import { productSchema } from '../line/product';
import { transferSchema } from '../share/transfer';
import { customerUid } from '../support/calls';
import { caseSchema } from '../support/supportCase';
import { deskPolicy } from './policy';

const matchSchema = z.object({
  by: z.enum(['number', 'dni', 'name', 'case', 'transfer', 'payment', 'order']),
  /** The account or, for a case, whoever opened it. An order has none. */
  uid: z.string().nullable(),
  /** The line, the case or the order. */
  id: z.string().nullable(),
  name: z.string(),
  dni: z.string(),
});
export type Match = z.infer<typeof matchSchema>;

export const findCustomers = defineCall({
  name: 'findCustomers',
  access: 'agent',
  input: z.object({ query: z.string().trim().min(1).max(200) }),
  output: z.object({ matches: z.array(matchSchema), hasMore: z.boolean() }),
  reasons: [],
});

export const lookUpCustomer = defineCall({
  name: 'lookUpCustomer',
  access: 'agent',
  input: z.object({
    uid: customerUid,
    /** Whose Movements and transfers to give. By default the first line's. */
    line: lineNumber.nullish(),
    movementRows: z
      .number()
      .int()
      .min(1)
      .max(deskPolicy.mostMovementRows)
      .nullish(),
  }),
  output: z.object({
    uid: z.string(),
    holder: z.object({
      name: z.string(),
      dni: z.string(),
      mobile: z.string().nullable(),
      email: z.string().nullable(),
    }),
    lines: z.array(productSchema),
    line: z.string().nullable(),
    movements: z.array(movementSchema),
    transfers: z.array(transferSchema),
    bills: z.array(billSchema),
    payments: z.array(paymentSchema),
    cases: z.array(caseSchema),
    chats: z.array(chatSchema),
    /** What this agent may still give today. */
    goodwillLeftGB: z.number(),
  }),
  reasons: ['not_found'],
});

const withReason = z.object({
  reason: z.string().trim().min(1).max(deskPolicy.longestReason),
});

export const endCustomerSessions = defineCall({
  name: 'endCustomerSessions',
  access: 'agent',
  input: withReason.extend({ uid: customerUid }),
  output: z.object({}),
  reasons: ['not_found'],
});

export const setSharingBar = defineCall({
  name: 'setSharingBar',
  access: 'agent',
  input: withReason.extend({ line: lineNumber, barred: z.boolean() }),
  output: z.object({}),
  reasons: ['not_found', 'not_a_mobile_line'],
});

/** It happens once under its id. */
export const giveGoodwill = defineCall({
  name: 'giveGoodwill',
  access: 'agent',
  input: withReason.extend({
    id: callId,
    line: lineNumber,
    gb: z.number().int().min(1).safe(),
  }),
  output: z.object({}),
  reasons: ['not_found', 'unlimited_line', 'goodwill_ceiling', 'id_conflict'],
});
