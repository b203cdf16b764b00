import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@domain/time';
import {
  answerGbRequest,
  cancelGbRequest,
  requestGb,
  sendGb,
  undoGbSend,
} from '../../functions/src/share';
import { act } from './act';
import { CUSTOMERS, firstNumberOf, type DemoCustomer } from './customers';

const { lucia, tomas, marta, sofia } = CUSTOMERS;

interface Story {
  daysAgo: number;
  giver: DemoCustomer;
  receiver: DemoCustomer;
  gb: number;
  acceptedGB?: number;
  steps: ('send' | 'undo' | 'request' | 'accept' | 'decline' | 'cancel')[];
}

/** Oldest first. A request left alone expires, but for the last, which is still open. */
const STORIES: Story[] = [
  { daysAgo: 33.1, giver: lucia, receiver: marta, gb: 1, steps: ['send'] },
  { daysAgo: 29.9, giver: sofia, receiver: lucia, gb: 1, steps: ['request'] },
  {
    daysAgo: 26.05,
    giver: lucia,
    receiver: tomas,
    gb: 4,
    acceptedGB: 3,
    steps: ['request', 'accept'],
  },
  {
    daysAgo: 21.1,
    giver: lucia,
    receiver: tomas,
    gb: 5,
    steps: ['request', 'decline'],
  },
  {
    daysAgo: 13.95,
    giver: marta,
    receiver: lucia,
    gb: 1,
    steps: ['request', 'cancel'],
  },
  {
    daysAgo: 9.1,
    giver: lucia,
    receiver: sofia,
    gb: 3,
    steps: ['send', 'undo'],
  },
  { daysAgo: 3.05, giver: sofia, receiver: lucia, gb: 1, steps: ['send'] },
  { daysAgo: 1.9, giver: lucia, receiver: marta, gb: 2, steps: ['send'] },
  { daysAgo: 0.2, giver: lucia, receiver: tomas, gb: 2, steps: ['request'] },
];

async function tell(story: Story, nowMs: number) {
  const { giver, receiver, gb, acceptedGB } = story;
  const [from, to] = [giver, receiver].map(firstNumberOf);
  const calls = {
    send: [giver, sendGb, { line: from, to, gb }],
    undo: [giver, undoGbSend, {}],
    request: [receiver, requestGb, { line: to, from, gb }],
    accept: [giver, answerGbRequest, { answer: 'accept', gb: acceptedGB }],
    decline: [giver, answerGbRequest, { answer: 'decline' }],
    cancel: [receiver, cancelGbRequest, {}],
  } as const;
  const id = randomUUID();
  let atMs = Math.round(nowMs - story.daysAgo * DAY_MS);
  for (const step of story.steps) {
    const [who, handler, data] = calls[step];
    await act(who, handler, { id, ...data }, atMs);
    atMs += 3 * MINUTE_MS;
  }
}

export async function loadShareHistory(nowMs: number) {
  for (const story of STORIES) {
    await tell(story, nowMs);
  }
}
