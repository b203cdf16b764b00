import { surveyMobiles } from '@domain/imports/holders';
import { PRODUCT_OUTCOMES } from '@domain/imports/importedProduct';
import { PRODUCT_STATUSES, productRecord } from '@domain/imports/productRecord';
import { PRODUCT_TYPES } from '@domain/line/product';
import { applyProducts } from '../../functions/src/imports/applyProducts';
import {
  choiceCell,
  countCell,
  dayCell,
  dniCell,
  emailCell,
  numberCell,
  optional,
  orEmpty,
  orUnlimited,
  pesosCell,
  phoneCell,
  planDataCell,
  textCell,
} from '../csv/cells';
import { fileImport } from '../imports/fileImport';

export const importProducts = fileImport({
  record: productRecord,
  cells: {
    dni: dniCell,
    name: textCell,
    type: choiceCell(PRODUCT_TYPES),
    number: numberCell,
    plan: textCell,
    priceCents: pesosCell,
    dataMB: orEmpty(orUnlimited(planDataCell)),
    minutes: orEmpty(orUnlimited(countCell)),
    sms: orEmpty(orUnlimited(countCell)),
    cycleStart: dayCell,
    mobile: optional(phoneCell),
    email: optional(emailCell),
    balanceCents: optional(pesosCell),
    status: optional(choiceCell(PRODUCT_STATUSES)),
    previousDni: optional(dniCell),
  },
  thingOf: ({ number }) => `number ${number}`,
  keyOf: ({ dni }) => dni,
  survey: surveyMobiles,
  apply: applyProducts,
  outcomes: PRODUCT_OUTCOMES,
});
