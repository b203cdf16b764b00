import { HOUR_MS, MINUTE_MS } from '../time';
import { beats } from './contact';
import { queueEdit, redate } from './queuedEdit';

const EDITED_AT_MS = Date.parse('2026-03-10T12:00Z');
const SENT_AT_MS = EDITED_AT_MS + 10 * MINUTE_MS;
const change = { id: 'a', name: 'Ana', phone: '1155550142', deleted: false };

test.each([
  ['is an hour slow', -HOUR_MS, HOUR_MS, HOUR_MS],
  ['is an hour fast', HOUR_MS, -HOUR_MS, -HOUR_MS],
  ['is an hour slow, and was not yet measured', -HOUR_MS, 0, HOUR_MS],
  ['is an hour fast, and was not yet measured', HOUR_MS, 0, -HOUR_MS],
  ['was slow, and was put right after the edit', -HOUR_MS, HOUR_MS, 0],
  ['was fast, and was put right after the edit', HOUR_MS, -HOUR_MS, 0],
  ['was set an hour ahead while offline', HOUR_MS, -20, -HOUR_MS],
])(
  'an edit is sent with its true time from a clock that %s',
  (_, errorMs, offsetAtEditMs, offsetAtSendMs) => {
    const edit = queueEdit(
      change,
      {},
      {
        nowMs: EDITED_AT_MS + errorMs + offsetAtEditMs,
        offsetMs: offsetAtEditMs,
      },
    );
    const sent = redate(edit, { nowMs: SENT_AT_MS, offsetMs: offsetAtSendMs });
    expect(sent.contact.updatedAt).toBe(EDITED_AT_MS);

    const retried = redate(sent, {
      nowMs: SENT_AT_MS + HOUR_MS,
      offsetMs: offsetAtSendMs,
    });
    expect(retried).toEqual(sent);
  },
);

test.each(['synced', 'queued'])(
  'an edit beats the %s version that it was made on, even if the clock went back',
  kind => {
    const seen = { ...change, name: 'Zoe', updatedAt: EDITED_AT_MS };
    const clock = { nowMs: EDITED_AT_MS - HOUR_MS, offsetMs: -20 };
    const edit = queueEdit(change, { [kind]: seen }, clock);
    const sent = redate(edit, { nowMs: SENT_AT_MS, offsetMs: HOUR_MS });
    expect(beats(sent.contact, seen)).toBe(true);
  },
);
