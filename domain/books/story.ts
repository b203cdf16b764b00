import type { Movement } from './movement';

/** What a row means to its customer. Several kinds also offset late usage, and then mean something else. */
export function storyOf(movement: Movement) {
  const { kind, dataMB, balanceCents, debt, ref } = movement;
  const gains = dataMB > 0;
  switch (kind) {
    case 'renewal':
      return movement.unpaid ? 'unpaid' : kind;
    case 'expiry':
      return gains ? 'expiredLess' : ref ? 'expiredMore' : kind;
    case 'gift_sent':
      return movement.returned ? 'givenBack' : kind;
    case 'gift_received':
      return movement.returned ? 'gotBack' : kind;
    case 'gift_undone':
      return gains ? 'takenBack' : 'withdrawn';
    case 'overage':
      return gains ? kind : 'overageLess';
    case 'owed':
      if (debt === 'incurred') {
        return gains ? kind : 'owedLess';
      }
      return gains ? 'repaidLess' : 'repaid';
    case 'adjustment':
      if (movement.goodwill) {
        return 'goodwill';
      }
      if (balanceCents !== 0) {
        return balanceCents > 0 ? 'balanceCredit' : 'balanceDebit';
      }
      if (!gains) {
        return 'dataDebit';
      }
      return movement.parts ? 'dataCredit' : 'debitLapsed';
    default:
      return kind;
  }
}
export type Story = ReturnType<typeof storyOf>;
