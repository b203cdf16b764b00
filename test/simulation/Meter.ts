import { DAY_MS } from '@domain/time';
import { midnight } from './calendar';
import { MB, sum } from './naiveReplay';
import type { Tenure } from './Tenure';

const upTo = (amount: number, { fromMs, toMs }, atMs: number) =>
  Math.round(amount * ((atMs - fromMs) / (toMs - fromMs)));

/** What of an amount, used evenly over `span`, falls between two of its moments. */
const evenShare = (amount: number, span, fromMs: number, toMs: number) =>
  fromMs < toMs ? upTo(amount, span, toMs) - upTo(amount, span, fromMs) : 0;

/** The auditor's model of a number's usage: it turns the network's news into each holder's reports. */
export class Meter {
  tenures: Tenure[] = [];
  /** By day: up to when a total has spoken for it, and whether sessions have added to that. */
  days = new Map<number, { totalToMs?: number; hasSessions?: boolean }>();
  lateMB = 0;

  private use(tenure: Tenure, span, bytes: number, nowMs: number) {
    const dayMs = midnight(span.fromMs);
    const before = tenure.usedBytes.get(dayMs) ?? 0;
    tenure.usedBytes.set(dayMs, before + bytes);
    if (span.fromMs < tenure.cycleStarts[0]) {
      return;
    }
    if (dayMs < midnight(nowMs) - 35 * DAY_MS) {
      this.lateMB +=
        Math.round((before + bytes) / MB) - Math.round(before / MB);
    } else if (bytes > 0) {
      tenure.reports.push({ ...span, bytes });
    } else {
      tenure.reports
        .filter(report => !report.isDebit && midnight(report.fromMs) === dayMs)
        .sort((a, b) => b.toMs - a.toMs || b.fromMs - a.fromMs)
        .reduce((wanted, report) => {
          const given = Math.min(wanted, report.bytes);
          report.bytes -= given;
          return wanted - given;
        }, -bytes);
    }
  }

  session(session, nowMs: number) {
    for (
      let dayMs = midnight(session.fromMs);
      dayMs < session.toMs;
      dayMs += DAY_MS
    ) {
      const day = this.days.get(dayMs) ?? {};
      for (const tenure of this.tenures) {
        const fromMs = Math.max(
          session.fromMs,
          tenure.fromMs,
          day.totalToMs ?? dayMs,
        );
        const toMs = Math.min(session.toMs, tenure.endMs, dayMs + DAY_MS);
        const bytes = evenShare(session.bytes, session, fromMs, toMs);
        if (bytes > 0) {
          this.use(tenure, { fromMs, toMs }, bytes, nowMs);
          this.days.set(dayMs, { ...day, hasSessions: true });
        }
      }
    }
  }

  total({ dayMs, dataMB }, nowMs: number) {
    const toMs = Math.min(dayMs + DAY_MS, nowMs);
    const day = this.days.get(dayMs);
    const holders = this.tenures.filter(
      one => one.fromMs < toMs && one.endMs > dayMs,
    );
    const bytesOf = (tenure: Tenure) => tenure.usedBytes.get(dayMs) ?? 0;
    const mbOf = (tenure: Tenure) => Math.round(bytesOf(tenure) / MB);
    const excessMB = dataMB - sum(holders, mbOf);
    if (day && !day.hasSessions && excessMB === 0) {
      return;
    }
    const since = {
      fromMs: day?.totalToMs < toMs ? day.totalToMs : dayMs,
      toMs,
    };
    let lessMB = Math.max(0, -excessMB);
    for (const tenure of holders.reverse()) {
      const own = {
        fromMs: Math.max(since.fromMs, tenure.fromMs),
        toMs: Math.min(toMs, tenure.endMs),
      };
      const backMB = Math.min(lessMB, mbOf(tenure));
      const moreMB = evenShare(
        Math.max(0, excessMB),
        since,
        own.fromMs,
        own.toMs,
      );
      const bytes = (mbOf(tenure) + moreMB - backMB) * MB - bytesOf(tenure);
      lessMB -= backMB;
      if (own.fromMs >= own.toMs) {
        own.fromMs = Math.max(dayMs, tenure.fromMs);
      }
      this.use(tenure, own, bytes, nowMs);
    }
    this.days.set(dayMs, { totalToMs: toMs });
  }
}
