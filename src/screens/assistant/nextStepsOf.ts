import type { Answer } from '@domain/assistant/answer';
import { isMobile } from '@domain/line/product';
import type { assistant } from '../../i18n/messages/assistant';
import type { Destination } from '../../navigation/go';

type Step = Extract<Destination, { 0: keyof typeof assistant.es.open }>;

const WAYS_TO_MORE_DATA: Step[] = [
  ['Share', { mode: 'request' }],
  ['Packages'],
];

const STEPS: Partial<Record<Answer['kind'], Step>> = {
  usage: ['Usage'],
  usedIn: ['Usage'],
  plan: ['Usage'],
  expiry: ['Usage'],
  movements: ['Movements'],
  topUp: ['TopUp'],
  nothingDue: ['Bills'],
  paymentPending: ['Bills'],
  nextBill: ['Bills'],
  seeBills: ['Bills'],
  paid: ['Payments'],
  share: ['Share'],
  requestGb: ['Share', { mode: 'request' }],
  undoSend: ['ShareHistory'],
  shareHistory: ['ShareHistory'],
  packages: ['Packages'],
  trial: ['Trial'],
  benefits: ['Benefits'],
  stores: ['Stores'],
  coverage: ['Coverage'],
  devices: ['Devices'],
  password: ['Settings'],
  phoneSetup: ['PhoneSetup'],
  cases: ['Support'],
  lostPhone: ['NewCase'],
  notSuspended: ['NewCase'],
  newCase: ['NewCase'],
};

/** The screens that an answer's buttons open. */
export function nextStepsOf(answer: Answer): Step[] {
  switch (answer.kind) {
    case 'forecast':
      return answer.runsOutFirst && isMobile(answer.product)
        ? WAYS_TO_MORE_DATA
        : [['Usage']];
    case 'outOfData':
      return WAYS_TO_MORE_DATA;
    case 'balance':
      return answer.overdueCents ? [['Bills'], ['TopUp']] : [['TopUp']];
    case 'suspended':
      return [answer.overdueCents > 0 ? ['Bills'] : ['NewCase']];
    case 'bill':
      return [
        answer.count === 1
          ? ['BillDetail', { id: answer.first.id }]
          : ['Bills'],
      ];
    default: {
      const step = STEPS[answer.kind];
      return step ? [step] : [];
    }
  }
}
