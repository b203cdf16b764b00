import { HOUR_MS, MINUTE_MS } from '../time';
import { applyEdit, beats, deletionOf } from './contact';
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

describe('edits of one contact on two devices', () => {
  // As 1.0.0 stored it, with no dates for its fields.
  const synced = { ...change, updatedAt: 1 };
  const editAt = (nowMs, fields, queued?) =>
    queueEdit(
      {
        ...change,
        ...(queued && { name: queued.name, phone: queued.phone }),
        ...fields,
        untouched: ['name', 'phone'].filter(field => !(field in fields)),
      },
      { synced, queued },
      { nowMs, offsetMs: 0 },
    );
  const sent = edit => redate(edit, { nowMs: 100, offsetMs: 1 }).contact;
  const renamed = editAt(30, { name: 'Anita' });
  const corrected = sent(editAt(20, { phone: '3515550103' }));

  test.each([
    ['of different fields both stay', sent(renamed), 'Anita', '3515550103'],
    [
      'of one field leave the newest',
      sent(editAt(10, { name: 'Anita', phone: '1155550199' })),
      'Anita',
      '3515550103',
    ],
    [
      'keep the date of each queued change',
      sent(
        editAt(
          30,
          { name: 'Anita' },
          editAt(10, { phone: '1155550199' }).contact,
        ),
      ),
      'Anita',
      '3515550103',
    ],
    [
      'take one that 1.0.0 queued as a change of both fields',
      sent({
        contact: { ...change, name: 'Anita', updatedAt: 30 },
        offsetMs: 0,
        earliestMs: 2,
      }),
      'Anita',
      change.phone,
    ],
  ])('%s, whichever arrives first', (_, other, name, phone) => {
    for (const edits of [
      [corrected, other],
      [other, corrected],
    ]) {
      const standing = edits.reduce(applyEdit, synced);
      expect(standing).toMatchObject({ name, phone });
      expect(edits.reduce(applyEdit, standing)).toBe(standing);
    }
  });

  test('make a version that every copy takes, also when the older comes last', () => {
    const first = applyEdit(synced, sent(renamed));
    expect(beats(applyEdit(first, corrected), first)).toBe(true);
  });

  test('bring a deleted contact back whole', () => {
    const deleted = { ...deletionOf('a'), updatedAt: 25 };
    expect(applyEdit(deleted, corrected)).toBe(deleted);
    expect(applyEdit(deleted, sent(renamed))).toMatchObject({
      name: 'Anita',
      phone: change.phone,
    });
  });
});
