import { spawn } from 'node:child_process';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { functionUrl } from '../scripts/lib/functionUrl';

const SECRET = 'testing123';

async function freeUdpPort() {
  const socket = createSocket('udp4').bind(0, '127.0.0.1');
  await once(socket, 'listening');
  const { port } = socket.address();
  socket.close();
  return String(port);
}

/** Stands between FreeRADIUS and the API, so that a test can take the backend down. */
async function startValve() {
  const valve = {
    state: 'open' as
      'open' | 'cut' | 'hanging' | 'unavailable' | 'wrong key' | 'reply lost',
    url: '',
  };
  const server = createServer(async (request, response) => {
    const { state } = valve;
    if (state === 'cut' || state === 'hanging') {
      return state === 'cut' && response.destroy();
    }
    if (state === 'unavailable') {
      return response.writeHead(503).end();
    }
    const reply = await fetch(functionUrl(`carrier/v1${request.url}`), {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        authorization:
          state === 'wrong key' ? 'Bearer nope' : request.headers.authorization,
      },
      body: await text(request),
    });
    const type = reply.headers.get('content-type');
    return state === 'reply lost'
      ? response.destroy()
      : response
          .writeHead(reply.status, type ? { 'content-type': type } : {})
          .end(await reply.text());
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  valve.url = `http://127.0.0.1:${server.address().port}`;
  return valve;
}

/** The real FreeRADIUS on loopback, with the example's configuration. */
export async function startRadius(key: string) {
  const valve = await startValve();
  const ports = { auth: await freeUdpPort(), acct: await freeUdpPort() };
  const server = spawn(
    'freeradius',
    ['-d', 'examples/freeradius', '-f', '-x', '-l', 'stdout'],
    {
      env: {
        PATH: process.env.PATH,
        TZ: 'America/Argentina/Buenos_Aires',
        CARRIER_URL: valve.url,
        CARRIER_KEY: key,
        RADIUS_SECRET: SECRET,
        RADIUS_PORT: ports.auth,
        RADIUS_ACCOUNTING_PORT: ports.acct,
      },
    },
  );
  let log = '';
  await new Promise((ready, fail) => {
    server.on('exit', () => fail(new Error(log)));
    server.stdout.on(
      'data',
      more => (log += more).includes('Ready to process') && ready(null),
    );
  });

  /** What radclient received, as `{type, …attributes}`. The type is undefined if nothing came. */
  async function send(
    kind: 'auth' | 'acct',
    attributes: Record<string, string | number>,
    waitSeconds = 5,
  ) {
    const client = spawn('radclient', [
      '-x',
      '-r',
      '1',
      '-t',
      `${waitSeconds}`,
      `127.0.0.1:${ports[kind]}`,
      kind,
      SECRET,
    ]);
    client.stdin.end(
      Object.entries(attributes)
        .map(([name, value]) => `${name} = ${JSON.stringify(value)}`)
        .join('\n'),
    );
    const [, type, rest = ''] =
      /Received (\S+).*\n([^]*)/.exec(await text(client.stdout)) ?? [];
    return {
      type,
      ...Object.fromEntries(
        [...rest.matchAll(/^\s+(\S+) = "?(.*?)"?$/gm)].map(match =>
          match.slice(1),
        ),
      ),
    };
  }

  return { valve, send, stop: () => server.kill() };
}
