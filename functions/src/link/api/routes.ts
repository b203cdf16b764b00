import { Hono, type Context } from 'hono';
import { z } from 'zod';
import { parseProductNumber } from '@domain/identity/productNumber';
import { journalQuery } from '@domain/link/api';
import { publicEntryOf } from '@domain/link/entries';
import { linkPolicy } from '@domain/link/policy';
import { radiusPacket } from '@domain/link/radius';
import { logFailure } from '../../core/logFailure';
import { isDeeperThan } from '../../core/refusingDeepInput';
import { catchUp, readJournal } from '../../line/readJournal';
import { showLine } from '../../line/showLine';
import { isValidKey } from '../apiKeys';
import { Problem } from './Problem';
import { account, authorize } from './radius';
import { TAKE } from './records';

/** No contract has more than the body, a list, a record and a field's list. */
const MOST_DEPTH = 8;

const batch = z.object({ records: z.array(z.unknown()) });

function check<T>(
  schema: z.ZodType<T, z.ZodTypeDef, unknown>,
  value: unknown,
  expected: string,
) {
  const parsed = schema.safeParse(value);
  if (!parsed.success) {
    throw new Problem(400, `Expected ${expected}.`);
  }
  return parsed.data;
}

async function bodyOf({ req }: Context) {
  if ((await req.arrayBuffer()).byteLength > linkPolicy.mostBodyBytes) {
    throw Problem.tooLarge();
  }
  const body: unknown = await req.json().catch(() => undefined);
  if (body === undefined || isDeeperThan(MOST_DEPTH, body)) {
    throw Problem.malformed();
  }
  return body;
}

const packetOf = async (context: Context) =>
  check(radiusPacket, await bodyOf(context), "rlm_rest's JSON");

const noSuchLine = () => new Problem(404, 'No product has that number.');

function numberIn({ req }: Context) {
  const number = parseProductNumber(req.param('number') ?? '');
  if (!number) {
    throw noSuchLine();
  }
  return number;
}

const reply = ({ body, status, headers }: Problem) =>
  new Response(body, { status, headers });

export const routes = new Hono();

routes.use(async ({ req }, next) => {
  const key = /^Bearer +(\S+)$/i.exec(req.header('authorization') ?? '')?.[1];
  if (!key || !(await isValidKey(key))) {
    throw new Problem(401, 'Send a valid key as `Authorization: Bearer KEY`.');
  }
  await next();
});

for (const [name, take] of Object.entries(TAKE)) {
  routes.post(`/v1/${name}`, async context => {
    const { records } = check(
      batch,
      await bodyOf(context),
      '{"records": [...]}',
    );
    if (records.length > linkPolicy.mostRecords) {
      throw new Problem(
        413,
        `Send at most ${linkPolicy.mostRecords} records at a time.`,
      );
    }
    return context.json(await take(records));
  });
}

routes.get('/v1/lines/:number', async context => {
  const number = numberIn(context);
  const nowMs = Date.now();
  const shown =
    (await catchUp(number, nowMs)) && (await showLine(number, nowMs));
  if (!shown) {
    throw noSuchLine();
  }
  return context.json(shown);
});

routes.get('/v1/lines/:number/journal', async context => {
  const number = numberIn(context);
  const { after } = check(
    journalQuery,
    context.req.query(),
    '`after` to be a whole number',
  );
  if (!(await catchUp(number, Date.now()))) {
    throw noSuchLine();
  }
  const { entries, hasMore } = await readJournal(
    number,
    after,
    linkPolicy.journalPage,
  );
  return context.json({ entries: entries.map(publicEntryOf), hasMore });
});

routes.post('/v1/radius/authorize', async context =>
  context.json(await authorize(await packetOf(context), Date.now())),
);

routes.post('/v1/radius/accounting', async context => {
  await account(await packetOf(context), Date.now());
  return context.body(null, 204);
});

routes.notFound(() =>
  reply(new Problem(404, 'There is no such path or method.')),
);

routes.onError(error => {
  if (error instanceof Problem) {
    return reply(error);
  }
  logFailure('carrier', error);
  return reply(
    new Problem(503, 'It could not be done now. Send the same request again.'),
  );
});
