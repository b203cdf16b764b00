import { z } from 'zod';
import { parseTolerantly } from './parseTolerantly';

const schema = z.array(
  z.object({
    status: z.enum(['open']),
    target: z.discriminatedUnion('kind', [z.object({ kind: z.literal('a') })]),
  }),
);

test('a kind or status from a newer server passes', () => {
  const rows = [{ status: 'paused', target: { kind: 'b', more: 1 } }];
  expect(parseTolerantly(schema, rows)).toEqual(rows);
});

test.each([
  { status: 7, target: { kind: 'a' } },
  { status: 'paused', target: {} },
  { status: 'paused' },
])('damage does not: %j', row =>
  expect(() => parseTolerantly(schema, [row])).toThrow(),
);
