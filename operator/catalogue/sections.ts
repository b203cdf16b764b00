import { z } from 'zod';
import type { Collection, Schema } from '@domain/collection';
import { stores, storeSchema } from '@domain/places/collections';
import {
  benefits,
  PACKAGE_LINE_TYPES,
  packages,
} from '@domain/plan/collections';
import { devices, deviceSchema } from '@domain/prospect/collections';
import { tidy } from '@domain/text';
import { MB_PER_GB } from '@domain/units';
import { choiceCell, countCell, dataCell, dayCell } from '../csv/cells';
import {
  degrees,
  field,
  id,
  NO_THOUSANDS,
  orNull,
  pesos,
  record,
  small,
  text,
} from './fields';

export interface Item {
  id: string;
}

export interface Section<T extends Item = Item> {
  /** Its path is also the list's name in the file. */
  collection: Collection<T>;
  /** The app reads each list whole. */
  mostItems: number;
  /** From an item of the file to its document. */
  item: Schema<NoInfer<T>>;
}

const section = <T extends Item>(definition: Section<T>): Section => definition;

/** The file's prices are pesos; `pesos` has already turned them into centavos. */
const withCents = <T extends { priceARS: number }>({
  priceARS,
  ...rest
}: T) => ({
  ...rest,
  priceCents: priceARS,
});

export const SECTIONS = [
  section({
    collection: packages(),
    mostItems: 200,
    item: record({
      id,
      name: text.pipe(z.string().max(80)),
      dataMB: field(dataCell).pipe(
        z
          .number()
          .min(25, `is under 25: ${NO_THOUSANDS}`)
          .max(1000 * MB_PER_GB),
      ),
      validityDays: field(countCell).pipe(z.number().min(1).max(366)),
      priceARS: pesos(100),
      lineTypes: small(
        z.array(field(choiceCell(PACKAGE_LINE_TYPES))).min(1, 'is empty'),
      ),
    }).transform(withCents),
  }),
  section({
    collection: stores(),
    mostItems: 2000,
    item: record({
      id,
      name: text.pipe(storeSchema.shape.name),
      address: orNull(text.pipe(storeSchema.shape.address)).transform(
        address => address ?? '',
      ),
      lat: degrees(-56, -21),
      lng: degrees(-74, -53),
      hours: text.pipe(storeSchema.shape.hours),
      sample: storeSchema.shape.sample,
    }),
  }),
  section({
    collection: devices(),
    mostItems: 500,
    item: record({
      id,
      model: text.pipe(deviceSchema.shape.model),
      specs: small(z.record(text)).pipe(deviceSchema.shape.specs),
      priceARS: pesos(1000),
      releasedOn: orNull(field(dayCell)),
    }).transform(withCents),
  }),
  section({
    collection: benefits(),
    mostItems: 200,
    item: record({
      id,
      title: text,
      description: orNull(z.string().max(1000).transform(tidy)),
      code: orNull(text.pipe(z.string().max(40))),
      validUntil: orNull(field(dayCell)),
    }),
  }),
];
