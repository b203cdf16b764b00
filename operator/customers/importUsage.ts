import { usageRecord } from '@domain/imports/usageRecord';
import { USAGE_OUTCOMES } from '@domain/line/usage';
import { applyUsage, checkUsage } from '../../functions/src/imports/applyUsage';
import {
  countCell,
  dataCell,
  numberCell,
  orEmpty,
  pastDayCell,
} from '../csv/cells';
import { fileImport } from '../imports/fileImport';

export const importUsage = fileImport({
  record: usageRecord,
  cells: {
    number: numberCell,
    date: pastDayCell,
    dataMB: orEmpty(dataCell),
    minutes: orEmpty(countCell),
    sms: orEmpty(countCell),
  },
  thingOf: ({ number, date }) => `number ${number} and date ${date}`,
  keyOf: ({ number }) => number,
  check: checkUsage,
  apply: applyUsage,
  outcomes: USAGE_OUTCOMES,
});
