import type { Doc } from '@domain/collection';
import {
  benefits,
  packages,
  type Benefit,
  type Package,
} from '@domain/plan/collections';
import { MB_PER_GB } from '@domain/units';
import { firestore } from '../functions/src/core/admin';
import { newId } from './customers';

async function seed<T extends object>({ path }: Doc<T>, item: T) {
  await firestore().doc(path).set(item);
  return item;
}

/** 3 GB for 7 days at ARS 1,500, under a name of its own: tests share the catalogue. */
export function seedPackage({ id = newId(), ...rest }: Partial<Package> = {}) {
  return seed(packages().doc(id), {
    id,
    name: `Pack ${id.slice(0, 8)}`,
    dataMB: 3 * MB_PER_GB,
    validityDays: 7,
    priceCents: 150_000,
    lineTypes: ['mobile_prepaid', 'mobile_postpaid'],
    ...rest,
  });
}

/** One to redeem, with no end date. */
export function seedBenefit({ id = newId(), ...rest }: Partial<Benefit> = {}) {
  return seed(benefits().doc(id), {
    id,
    title: `Benefit ${id.slice(0, 8)}`,
    description: null,
    code: null,
    validUntil: null,
    ...rest,
  });
}
