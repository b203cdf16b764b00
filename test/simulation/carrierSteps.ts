import { DAY_MS, dayOf } from '@domain/time';
import { midnight } from './calendar';
import { lately, LINES, NUMBERS } from './cast';

/** What the carrier reports. */
export function carrierSteps({
  auditor,
  made,
  touched,
  clock,
  note,
  open,
  see,
  onLine,
}) {
  let accounts = 3;
  return {
    async total({ line, daysAgo, dataMB }) {
      const dayMs = midnight(clock.nowMs) - daysAgo * DAY_MS;
      const report = () =>
        onLine('total', line, { date: dayOf(dayMs), dataMB }, () =>
          auditor.meters.get(line).total({ dayMs, dataMB }, clock.nowMs),
        );
      made.done.push(report);
      await report();
    },
    session({ id, line, endedMsAgo, lastedMs, bytes }) {
      const session = {
        id,
        fromMs: clock.nowMs - endedMsAgo - lastedMs,
        toMs: clock.nowMs - endedMsAgo,
        bytes,
      };
      return onLine('session', line, session, () =>
        auditor.meters.get(line).session(session, clock.nowMs),
      );
    },
    adjust({ id, line, daysAgo, lastsDays = 0, amountCents, dataMB }) {
      const dayMs = midnight(clock.nowMs) - daysAgo * DAY_MS;
      const lastDayMs = dayMs + lastsDays * DAY_MS;
      const record = {
        id,
        number: line,
        date: dayOf(dayMs),
        amountCents,
        dataMB,
        ...(dataMB > 0 && { expires: dayOf(lastDayMs) }),
      };
      return onLine('adjust', line, record, holder =>
        holder.adjust(
          { dayMs, amountCents, dataMB, untilMs: lastDayMs + DAY_MS },
          clock.nowMs,
        ),
      );
    },
    async bill({ line, pick, status }) {
      const holder = lately(auditor.meters.get(line).tenures, pick, 2);
      const [fromMs, service] = lately([...holder.services], pick, 3) ?? [];
      if (service) {
        const bill = {
          uid: holder.terms.uid,
          periodStart: dayOf(fromMs),
          amountCents: service.cents,
          status,
        };
        await onLine('bill', line, bill, () => {
          if (service.state !== 'void' && status !== 'unpaid') {
            service.state = status === 'reversed' ? 'owed' : status;
          }
        });
      }
    },
    async handover({ pick, balanceCents }) {
      const terms = LINES[2 + (pick % 3)];
      await open({
        ...terms,
        account: accounts++,
        balanceCents: terms.isPrepaid ? balanceCents : 0,
      });
      note('handover');
      NUMBERS.forEach(number => touched.add(number));
      for (const request of made.request.slice(-10)) {
        await see(request);
      }
    },
  };
}
