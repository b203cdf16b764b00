import { randomBytes } from 'node:crypto';
import { devices, type Device } from '@domain/prospect/collections';
import { NOBODY, type Context } from '../functions/src/core/handle';
import { transact } from '../functions/src/core/transact';
import { newDni, newId, newNumber } from './customers';

/** The context of a call by somebody who is not signed in, from an address of their own. */
export const visitor = (nowMs = Date.now()): Context => ({
  caller: NOBODY,
  address: newId(),
  nowMs,
});

export const newReference = () => randomBytes(8).toString('hex').toUpperCase();

/** A valid input of `orderSim`, with porting. */
export const orderInput = (fields = {}) => ({
  id: newReference(),
  fullName: 'Ana Pérez',
  dni: newDni(),
  address: 'Av. Colón 200, Córdoba',
  port: true,
  portNumber: newNumber(),
  donorCarrier: 'Claro',
  ...fields,
});

export async function seedDevice(fields: Partial<Device> = {}) {
  const id = newId();
  const device = {
    id,
    model: `Aurora ${id.slice(0, 6)}`,
    specs: { storage: '256 GB', screen: '6.5"', Colour: 'Blue' },
    priceCents: 74_999_900,
    releasedOn: '2999-01-01',
    ...fields,
  };
  await transact(async tx => tx.put(devices().doc(device.id), device));
  return device;
}
