import type { Meaning, Term } from './termsOf';
import { THINGS } from './vocabulary';

/** `clear`: every word is known. `thing`: any of `THINGS`. */
type Sign = Meaning | 'clear' | 'thing';

/** A sign that must be there, one that must not, or several of which one must. */
type Need = Sign | `!${Sign}` | readonly Sign[];

const FUNDS = ['balance', 'money'] as const;
const ALLOWANCE = ['data', 'minutes', 'sms'] as const;
const ASKING = ['howMuch', 'have', 'show', 'left'] as const;
const SENDING = ['gave', 'give', 'share'] as const;
const HANDSET = ['mobile', 'phone', 'line'] as const;
const SERVICE = [...HANDSET, 'fibre', 'broadband', 'landline'] as const;

/** The first rule whose needs are all met gives the topic. */
const RULES = [
  ['agent', 'agent'],
  ['agent', 'talk', 'person', '!data'],
  ['cases', 'ownCase'],
  ['lostPhone', 'lost', HANDSET, '!data', '!balance', '!network'],
  ['password', 'password', '!wifi', '!foreign'],

  // Something went wrong.
  ['complaint', 'mistake', ['loaded', 'topUp', 'bill', 'billed', 'paid']],
  ['undoSend', ['mistake', 'undo'], SENDING, '!balance', '!money'],
  ['undoSend', 'mistake', ['line', 'person'], 'clear', '!thing'],
  ['complaint', 'complaint', '!fault'],
  ['suspension', 'suspended', '!foreign'],
  ['phoneSetup', 'setup', '!wifi'],
  ['stores', 'store'],
  ['coverage', 'coverage', '!not'],
  ['unknown', 'forAgents'],
  ['devices', 'device', '!data', '!bill'],
  ['complaint', 'not', 'arrives', ['loaded', 'topUp', 'package']],
  ['complaint', 'not', 'how', ['pay', 'topUp', 'load'], '!howMuch'],
  ['shareHistory', 'not', 'arrives', ['gave', 'given'], '!sms'],
  ['noInternet', 'fault', ['data', 'wifi']],
  ['complaint', 'fault', ['bill', 'pay', 'paid']],
  ['fault', 'fault'],
  ['noInternet', 'not', 'works', ['data', 'wifi'], '!ranOut'],
  ['fault', 'not', 'works', '!ranOut'],
  ['fault', 'not', 'network', '!data'],
  ['fault', 'not', 'arrives', ['sms', 'minutes']],
  ['howToPay', 'pay', 'payWith', '!howMuch', '!topUp', '!load', '!package'],
  ['topUp', ['topUp', 'load'], 'payWith', '!data'],
  ['unknown', 'foreign'],
  ['changePlan', 'change', ['plan', 'prepaid', 'postpaid']],
  ['changePlan', 'change', 'clear', '!thing', '!line', '!password'],
  ['unknown', 'change'],
  ['forecast', 'vanished', 'lasts', 'data'],
  ['movements', 'why', FUNDS, '!not', '!bill', '!pending'],
  ['movements', ['vanished', 'lost'], ['data', ...FUNDS], '!internet'],
  ['noInternet', 'vanished', ['internet', 'network']],
  ['movements', 'vanished', 'clear', '!thing'],

  // Share GB, which moves neither balance nor a connection.
  ['unknown', ['share', 'give', 'ask'], FUNDS, '!data'],
  ['unknown', 'share', ['internet', 'network']],
  ['trial', 'trial', '!give', '!ask', '!share'],
  ['expiry', ['expires', 'lasts', 'until'], 'given'],
  ['expiry', ['expires', 'until'], 'package'],
  ['expiry', 'lasts', 'package', '!balance'],
  ['expiry', 'expires', 'data', '!internet', '!bill'],
  ['requestGb', 'ask', 'data', '!package', '!more'],
  ['shareHistory', ['gave', 'given'], 'data', '!left'],
  ['share', 'share'],
  ['share', 'give', 'data'],

  // Money.
  ['nextBill', 'willBill', '!renewal', '!package'],
  ['nextBill', 'next', ['bill', 'billed', 'pay'], '!expires'],
  ['billCopy', 'download', 'bill'],
  ['bill', 'debt'],
  ['bill', 'pending', ['balance', 'bill', 'pay', 'paid']],
  ['bill', 'pending', 'have', 'clear', '!thing'],
  ['bill', 'paid', 'bill', '!howMuch', '!when', '!arrives', '!show', '!need'],
  ['paid', 'paid', ['howMuch', 'when', 'arrives', 'show', 'clear']],
  ['paid', 'spent', 'money'],
  ['movements', 'used', 'balance'],
  ['movements', 'loaded', '!left', '!have'],
  ['howToPay', 'how', 'pay', '!howMuch', '!when', '!topUp', '!package'],
  [
    'bill',
    'bill',
    [...ASKING, 'when', 'expires', 'pay', 'billed', 'clear'],
    '!usage',
  ],
  ['plan', 'renewal', ['when', 'days'], '!lasts', '!used'],
  ['plan', 'price', ['plan', 'pay']],
  ['plan', 'price', ['fibre', 'broadband', 'landline'], '!minutes', '!works'],
  [
    'plan',
    'includes',
    ['plan', 'have', 'fibre', ...ALLOWANCE],
    '!left',
    '!package',
  ],
  ['bill', 'pay', ['howMuch', 'when', 'clear'], '!topUp', '!package'],
  ['bill', 'billed', ['howMuch', 'why'], 'clear'],

  // Data and balance.
  ['topUp', 'ranOut', FUNDS, '!data'],
  ['balance', 'lasts', 'balance'],
  ['forecast', 'lasts', 'data', '!plan'],
  ['forecast', 'until', 'data'],
  ['forecast', 'howMuch', 'days', 'data', '!used'],
  ['remaining', 'left', ['data', 'package'], 'howMuch'],
  ['packages', 'package', '!ranOut'],
  ['noInternet', 'not', 'internet', ['home', 'fibre', 'wifi', 'broadband']],
  ['outOfData', 'ranOut', ['data', 'package', 'plan']],
  ['noInternet', 'not', 'internet', '!howMuch'],
  ['fault', 'ranOut', SERVICE, '!thing'],
  ['packages', ['buy', 'load', 'topUp', 'more', 'price'], 'data', '!used'],
  ['topUp', 'topUp'],
  ['topUp', ['buy', 'load', 'more'], FUNDS],
  ['topUp', 'load', 'clear'],
  ['benefits', 'benefit'],
  ['unknown', 'expires', 'balance'],
  ['unknown', 'price'],
  ['balance', 'balance', [...ASKING, 'clear']],
  ['balance', 'money', ['have', 'left'], 'clear'],
  ['usage', 'usage', [...ASKING, ...ALLOWANCE, 'clear']],
  ['usage', ['used', 'gave'], ALLOWANCE, '!left'],
  ['usage', 'used', ['howMuch', 'plan'], 'clear'],
  ['usage', 'used', ['plan', 'wifi']],
  ['plan', 'renewal', 'clear', '!lasts', '!left'],
  ['plan', 'plan', ['when', 'days', 'expires']],
  ['remaining', 'left', [...ALLOWANCE, 'plan']],
  ['forecast', 'lasts', ['clear', 'data'], '!minutes'],
  ['forecast', 'last', 'data'],
  ['plan', 'plan', [...ASKING, 'clear']],
  ['outOfData', 'need', 'data', '!show', '!howMuch', 'clear'],
  ['outOfData', 'not', 'data', '!show', '!howMuch', 'clear'],
  ['remaining', 'data', 'howMuch', 'have'],
  ['unknown', 'minutes', 'time', 'have'],
  ['remaining', ALLOWANCE, ASKING, 'clear'],
  ['usage', ALLOWANCE, 'clear', '!how', '!why', '!when'],
  ['remaining', 'left', 'clear', ['howMuch', 'show'], '!days'],
  ['bill', 'expires', 'clear', '!minutes', '!sms'],

  // Small talk.
  ['thanks', 'no', 'clear', '!thing', '!howMuch', ['thanks', 'yes']],
  ['greeting', 'greeting', 'clear', '!thing', '!howMuch', '!thanks'],
  ['yes', 'yes', 'clear', '!thing', '!howMuch', '!time'],
  ['thanks', 'thanks', '!thing', '!howMuch'],
] as const satisfies readonly (readonly [string, ...Need[]])[];

export type Topic = (typeof RULES)[number][0];

/** What a question asks for, or null if no rule is sure. */
export function topicOf(terms: readonly Term[]): Topic | null {
  const signs = new Set<string>(terms.flatMap(term => term.meanings));
  if (terms.every(term => term.meanings.length > 0)) {
    signs.add('clear');
  }
  if ([...signs].some(sign => sign in THINGS)) {
    signs.add('thing');
  }
  if (terms.length > 0 && terms.every(term => term.meanings.includes('no'))) {
    return 'thanks';
  }
  const isMet = (need: Need) =>
    typeof need === 'string'
      ? signs.has(need.replace('!', '')) !== need.startsWith('!')
      : need.some(sign => signs.has(sign));
  return RULES.find(([, ...needs]) => needs.every(isMet))?.[0] ?? null;
}
