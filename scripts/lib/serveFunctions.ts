import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { pipeline } from 'node:stream';
import { REGION } from '@domain/contract';
import { DEMO_PROJECT } from '../../operator/emulatorEnv';
import { HOST, type Ports } from './ports';

const PREFIX = `/${DEMO_PROJECT}/${REGION}/`;
const WARM_PROCESSES = 3;

/**
 * Gives each function its usual address, in front of the emulator's one pool:
 * see `functionsPool.ts`. Calls that overlap still run in different processes.
 */
export async function serveFunctions(ports: Ports) {
  const front = createServer((request, response) => {
    const { method, headers, url = '' } = request;
    const path = url.replace(PREFIX, `${PREFIX}pool/`);
    const hangUp = (error: unknown) => error && response.destroy();
    const onward = forward(
      // A kept connection could be closing just as it is reused.
      {
        host: HOST,
        port: ports.functionsPool,
        agent: false,
        path,
        method,
        headers,
      },
      reply => {
        response.writeHead(reply.statusCode ?? 502, reply.headers);
        pipeline(reply, response, hangUp);
      },
    );
    pipeline(request, onward.on('error', hangUp), hangUp);
  });
  await once(front.listen(ports.functions, HOST), 'listening');
  await Promise.all(
    Array.from({ length: WARM_PROCESSES }, () =>
      fetch(`http://${HOST}:${ports.functions}${PREFIX}`),
    ),
  );
}
