import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { billStatusAt } from '@domain/billing/bill';
import { formatPhone } from '@domain/identity/phone';
import { transferAt } from '@domain/share/transfer';
import { ListCard } from '../../src/components/ListCard';
import { productName } from '../../src/components/thread/caseLooks';
import { useNow } from '../../src/hooks/useNow';
import {
  formatData,
  formatDay,
  formatMoment,
  formatMoney,
  formatReference,
} from '../../src/i18n/format';
import { i18n } from '../../src/i18n/i18n';
import { caseCard } from '../cases/caseCard';
import { chatCard } from '../chats/chatCard';
import type { DeskParams } from '../links';
import type { Customer } from './useCustomer';

export const SECTIONS = [
  'transfers',
  'bills',
  'payments',
  'cases',
  'chats',
] as const;

type Row = ComponentProps<typeof ListCard> & {
  key: string;
  opens?: DeskParams;
};

const notes = (...parts: (string | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

const ROWS: Record<
  (typeof SECTIONS)[number],
  (customer: Customer, nowMs: number) => Row[]
> = {
  transfers: ({ transfers }, nowMs) =>
    transfers.map(stored => {
      const {
        id,
        role,
        kind,
        status,
        otherNumber,
        amountGB,
        createdAtMs,
        returned,
      } = transferAt(stored, nowMs);
      return {
        key: `${id} ${role}`,
        icon: role === 'giver' ? 'arrow-up-right' : 'arrow-down-left',
        title: i18n.t(`desk:transfer.${kind}.${role}`, {
          number: formatPhone(otherNumber),
        }),
        subtitle: notes(
          formatMoment(createdAtMs),
          formatReference(id),
          returned &&
            i18n.t('shareHistory:returned', {
              amount: formatData(returned.dataMB),
            }),
        ),
        value: `${amountGB} GB`,
        badge: {
          tone: 'quiet',
          label: i18n.t(`share:status.${status === 'done' ? role : status}`),
        },
      };
    }),
  bills: ({ bills }, nowMs) =>
    bills.map(bill => {
      const status = billStatusAt(bill, nowMs);
      return {
        key: bill.id,
        icon: 'file-text',
        title: productName({ type: bill.productType, number: bill.number }),
        subtitle: notes(
          bill.id,
          i18n.t('desk:due', { day: formatDay(bill.dueOn) }),
        ),
        value: formatMoney(bill.amountCents),
        badge: {
          tone: status === 'overdue' ? 'bad' : 'quiet',
          label: i18n.t(`billing:bills.statuses.${status}`),
        },
      };
    }),
  payments: ({ payments }) =>
    payments.map(
      ({ id, target, status, amountCents, createdAtMs, reversedAtMs }) => ({
        key: id,
        icon: 'credit-card',
        title: i18n.t(`desk:payment.${target.kind}`, {
          number: formatPhone(target.line),
        }),
        subtitle: notes(formatMoment(createdAtMs), formatReference(id)),
        value: formatMoney(amountCents),
        badge: {
          tone: status === 'failed' ? 'bad' : 'quiet',
          label: i18n.t(
            `billing:history.statuses.${reversedAtMs ? 'reversed' : status === 'failed' || status === 'succeeded' ? status : 'pending'}`,
          ),
        },
      }),
    ),
  cases: ({ cases }, nowMs) =>
    cases.map(one => ({
      ...caseCard(one, nowMs),
      key: one.id,
      opens: { queue: 'cases', uid: one.uid, id: one.id },
    })),
  chats: ({ chats }) =>
    chats.map(one => ({
      ...chatCard(one),
      key: one.id,
      opens: { queue: 'chats', uid: one.uid, id: one.id },
    })),
};

interface Props {
  section: (typeof SECTIONS)[number];
  customer: Customer;
  onOpen(params: DeskParams): void;
}

/** The latest of one kind of a customer's records. */
export function Records({ section, customer, onOpen }: Props) {
  // The words follow the language.
  useTranslation();
  return ROWS[section](customer, useNow()).map(({ key, opens, ...card }) => (
    <ListCard key={key} {...card} onPress={opens && (() => onOpen(opens))} />
  ));
}
