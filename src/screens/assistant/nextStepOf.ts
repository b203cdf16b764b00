import type { Answer } from '@domain/assistant/answer';
import { isMobile } from '@domain/line/product';
import type { assistant } from '../../i18n/messages/assistant';
import type { Destination } from '../../navigation/go';

type Labelled = keyof typeof assistant.es.open;

/** The screen that an answer's button opens. */
export function nextStepOf(
  answer: Answer,
): Extract<Destination, { 0: Labelled }> | null {
  switch (answer.kind) {
    case 'usage':
      return ['Usage'];
    case 'forecast':
      return answer.runsOutFirst && isMobile(answer.product)
        ? ['Packages']
        : ['Usage'];
    case 'balance':
    case 'topUp':
      return ['TopUp'];
    case 'bill':
      return answer.count === 1
        ? ['BillDetail', { id: answer.first.id }]
        : ['Bills'];
    case 'nothingDue':
    case 'paymentPending':
      return ['Bills'];
    case 'share':
      return ['Share'];
    case 'packages':
      return ['Packages'];
    case 'phoneSetup':
      return ['PhoneSetup'];
    case 'newCase':
      return ['NewCase'];
    default:
      return null;
  }
}
