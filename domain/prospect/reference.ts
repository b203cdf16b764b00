import { z } from 'zod';
import { READABLE_ALPHABET, tidy } from '../text';

/** It holds 80 bits. */
export const REFERENCE = {
  alphabet: READABLE_ALPHABET,
  length: 16,
} as const;

/** An order's id, and the secret that shows or cancels it. The app draws it at random. */
export const referenceSchema = z
  .string()
  .regex(new RegExp(`^[${REFERENCE.alphabet}]{${REFERENCE.length}}$`));

/** A reference as somebody copied it, or null. */
export const parseReference = (input: string) =>
  referenceSchema.safeParse(
    tidy(input)
      .toUpperCase()
      .replace(/[\s.-]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  ).data ?? null;

export const formatReference = (reference: string) =>
  reference.replace(/.{4}(?=.)/g, '$&-');
