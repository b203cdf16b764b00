import { Webhook as Signer } from 'standardwebhooks';
import type { Webhook } from '@domain/link/collections';
import { linkPolicy } from '@domain/link/policy';

/** Sends one event, signed. Gives why it was not taken, or null if it was. */
export async function postEvent(
  { url, secret }: Webhook,
  id: string,
  body: string,
) {
  const sentAt = new Date();
  try {
    const response = await fetch(url, {
      method: 'POST',
      body,
      headers: {
        'content-type': 'application/json',
        'webhook-id': id,
        'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
        'webhook-signature': new Signer(secret).sign(id, sentAt, body),
      },
      redirect: 'manual',
      signal: AbortSignal.timeout(linkPolicy.answerWithinMs),
    });
    await response.body?.cancel();
    return response.ok ? null : `HTTP ${response.status}`;
  } catch (error) {
    const { name, cause } = error as Error & { cause?: { code?: string } };
    return name === 'TimeoutError'
      ? 'no answer in time'
      : (cause?.code ?? name);
  }
}
