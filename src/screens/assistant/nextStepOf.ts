import type { Answer } from '@domain/assistant/answer';

const SCREENS = {
  usage: 'Usage',
  forecast: 'Usage',
  balance: 'TopUp',
  topUp: 'TopUp',
  bill: 'Bills',
  nothingDue: 'Bills',
  paymentPending: 'Bills',
  share: 'Share',
  packages: 'Packages',
  phoneSetup: 'PhoneSetup',
  newCase: 'NewCase',
} as const satisfies Partial<Record<Answer['kind'], string>>;

type Screen = (typeof SCREENS)[keyof typeof SCREENS];

/** The screen that an answer's button opens. */
export function nextStepOf(
  answer: Answer,
): { screen: Screen | 'BillDetail'; params?: object } | undefined {
  if (answer.kind === 'bill' && answer.count === 1) {
    return { screen: 'BillDetail', params: { id: answer.first.id } };
  }
  if (answer.kind === 'forecast' && answer.runsOutFirst) {
    return { screen: 'Packages' };
  }
  const screens: Partial<Record<Answer['kind'], Screen>> = SCREENS;
  const screen = screens[answer.kind];
  return screen && { screen };
}
