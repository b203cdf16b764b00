import { useEffect } from 'react';
import { checkPayment } from '@domain/billing/calls';
import { SECOND_MS } from '@domain/time';
import { announce } from '../../hooks/useNotices';
import { i18n } from '../../i18n/i18n';
import { navigationRef, targetOf } from '../../navigation/go';
import { call } from '../../stores/connection';
import { useBills, useRefunds, useWaitingTopUps } from './useBills';
import { usePayments, usePendingPayments } from './usePayments';

const FIRST_WAIT_MS = 2 * SECOND_MS;
const LONGEST_WAIT_MS = 15 * SECOND_MS;
const SHOW_FAILURES = ['Payment', 'Receipt'];

async function check(id: string) {
  const reply = await call(checkPayment, { id });
  const screen = navigationRef.getCurrentRoute()?.name ?? '';
  if (reply.ok && reply.payment.cause && !SHOW_FAILURES.includes(screen)) {
    announce({
      id,
      title: i18n.t('billing:receipt.headings.failed'),
      body: i18n.t(`billing:causes.${reply.payment.cause}`),
      target: targetOf('Receipt', { id }),
    });
  }
}

function PaymentChecker({ id }: { id: string }) {
  useEffect(() => {
    let pending = true;
    let timer: ReturnType<typeof setTimeout>;
    function checkAfter(waitMs: number) {
      timer = setTimeout(async () => {
        await check(id);
        if (pending) {
          checkAfter(Math.min(2 * waitMs, LONGEST_WAIT_MS));
        }
      }, waitMs);
    }
    checkAfter(FIRST_WAIT_MS);
    return () => {
      pending = false;
      clearTimeout(timer);
    };
  }, [id]);
  return null;
}

/** Whichever screen is open: keeps bills and receipts stored for offline use, and has the server ask the gateway about each pending payment. */
export function PaymentWatcher() {
  useBills();
  usePayments();
  useRefunds();
  useWaitingTopUps();
  return usePendingPayments().map(({ id }) => (
    <PaymentChecker key={id} id={id} />
  ));
}
