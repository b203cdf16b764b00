import { adjustmentRecord } from '@domain/imports/adjustmentRecord';
import { ADJUSTMENT_OUTCOMES } from '@domain/imports/importedAdjustment';
import { applyAdjustments } from '../../functions/src/imports/applyAdjustments';
import {
  dataCell,
  dayCell,
  idCell,
  numberCell,
  optional,
  pastDayCell,
  pesosCell,
  signed,
  textCell,
} from '../csv/cells';
import { fileImport } from '../imports/fileImport';

export const importAdjustments = fileImport({
  record: adjustmentRecord,
  cells: {
    id: idCell,
    number: numberCell,
    date: pastDayCell,
    amountCents: optional(signed(pesosCell)),
    dataMB: optional(signed(dataCell)),
    expires: optional(dayCell),
    note: optional(textCell),
  },
  thingOf: ({ id }) => `adjustment ${id}`,
  keyOf: ({ number }) => number,
  apply: applyAdjustments,
  outcomes: ADJUSTMENT_OUTCOMES,
});
