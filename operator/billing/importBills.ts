import { billId } from '@domain/billing/bill';
import { BILL_RECORD_STATUSES, billRecord } from '@domain/imports/billRecord';
import { BILL_OUTCOMES } from '@domain/imports/importedBill';
import { refuse, succeed } from '@domain/result';
import { tidy } from '@domain/text';
import { applyBills } from '../../functions/src/imports/applyBills';
import {
  choiceCell,
  dayCell,
  numberCell,
  optional,
  pesosCell,
  signed,
  type Cell,
} from '../csv/cells';
import { fileImport } from '../imports/fileImport';

const idCell: Cell<string> = {
  read(text) {
    const { data: value } = billId.safeParse(tidy(text));
    return value
      ? succeed({ value })
      : refuse('is not up to 64 letters, digits, spaces, dots and hyphens');
  },
};

export const importBills = fileImport({
  record: billRecord,
  cells: {
    id: idCell,
    number: numberCell,
    periodStart: dayCell,
    periodEnd: dayCell,
    amountCents: signed(pesosCell),
    dueDate: dayCell,
    status: optional(choiceCell(BILL_RECORD_STATUSES)),
  },
  thingOf: ({ id }) => `bill ${id}`,
  keyOf: ({ number }) => number,
  apply: applyBills,
  outcomes: BILL_OUTCOMES,
});
