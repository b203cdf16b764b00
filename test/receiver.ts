import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { setWebhook } from '../functions/src/link/webhook';

/** A webhook on loopback. `answer` gives the status for each verified event, and may take its time. */
export async function startReceiver() {
  const receiver = {
    taken: [],
    attempts: 0,
    answer: (_event): unknown => 204,
    stop: () => {},
    url: '',
  };
  let secret;
  const server = createServer(async (request, response) => {
    const verified = new Webhook(secret).verify(
      await text(request),
      request.headers,
    );
    const event = { ...verified, id: request.headers['webhook-id'] };
    receiver.attempts++;
    const status = await receiver.answer(event);
    if (status >= 200 && status < 300) {
      receiver.taken.push(event);
    }
    return status
      ? response.writeHead(status, { location: '/elsewhere' }).end()
      : response.destroy();
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  receiver.url = `http://127.0.0.1:${server.address().port}/events`;
  receiver.stop = () => server.close().closeAllConnections();
  ({ secret } = await setWebhook(receiver.url));
  return receiver;
}
