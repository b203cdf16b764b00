import { z } from 'zod';
import { catalogueId } from '@domain/plan/collections';
import { refuse, succeed } from '@domain/result';
import { tidy } from '@domain/text';
import { CENTS_PER_PESO } from '@domain/units';
import { keyOf, pesosCell, textCell, TYPED, type Cell } from '../csv/cells';

const MOST_ENTRIES = 50;

const isBlank = (value: unknown) =>
  value === undefined ||
  value === null ||
  (typeof value === 'string' && !tidy(value));

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function readValue<T>(value: unknown, cell: Cell<T>) {
  if (isBlank(value)) {
    return refuse('is missing');
  }
  if (typeof value !== 'string' && typeof value !== 'number') {
    return refuse('must be text or a number');
  }
  const reading = cell.read(String(value).trim(), TYPED);
  const shown = typeof value === 'string' ? value.slice(0, 60) : value;
  return reading.ok
    ? reading
    : refuse(`${JSON.stringify(shown)} ${reading.reason}`);
}

/** Reads a value as the CSV imports read a cell: these files often begin as spreadsheets. */
export const field = <T>(cell: Cell<T>) =>
  z.unknown().transform((value, context) => {
    const reading = readValue(value, cell);
    if (reading.ok) {
      return reading.value;
    }
    context.addIssue({ code: 'custom', message: reading.reason, fatal: true });
    return z.NEVER;
  });

export const orNull = <Schema extends z.ZodTypeAny>(schema: Schema) =>
  z.preprocess(value => (isBlank(value) ? null : value), schema.nullable());

/** For an item's own objects and lists: a huge one gets one message, not one for each entry. */
export const small = <Schema extends z.ZodTypeAny>(schema: Schema) =>
  z
    .custom(
      value =>
        typeof value !== 'object' ||
        Object.keys(value ?? {}).length <= MOST_ENTRIES,
      `has over ${MOST_ENTRIES} entries`,
    )
    .pipe(schema);

/** An object whose keys may be in any case. Unknown ones are refused: a misspelt end date must not mean "no end". */
export function record<Shape extends z.ZodRawShape>(shape: Shape) {
  const names = Object.keys(shape);
  const respell = (value: Record<string, unknown>) => {
    const entries = new Map<string, unknown>();
    for (const [key, held] of Object.entries(value)) {
      const name = names.find(known => keyOf(known) === keyOf(key)) ?? key;
      entries.set(entries.has(name) ? `${key} (again)` : name, held);
    }
    return Object.fromEntries(entries);
  };
  return small(
    z.preprocess(
      value => (isRecord(value) ? respell(value) : value),
      z.object(shape).strict(`is not one of ${names.join(', ')}`),
    ),
  );
}

export const text = field(textCell).pipe(
  z.string().trim().min(1, 'is missing'),
);

export const id = text.refine(
  value => catalogueId.safeParse(value).success,
  'must be up to 64 letters, digits, hyphens and underscores',
);

/** JSON reads 1.500 as one and a half, so a figure that is implausibly small is refused with this. */
export const NO_THOUSANDS = 'write 1500, not 1.500, which JSON reads as 1.5';

/** Gives centavos. */
export const pesos = (leastPesos: number) =>
  z
    .unknown()
    .refine(
      value => typeof value !== 'number' || !/\.\d{3}/.test(String(value)),
      `has more than two decimals: ${NO_THOUSANDS}`,
    )
    .pipe(
      field(pesosCell).refine(
        cents => cents >= leastPesos * CENTS_PER_PESO,
        `is under ARS ${leastPesos}: ${NO_THOUSANDS}`,
      ),
    );

/** The bounds are Argentina's, to catch a lost minus sign or swapped columns. */
export const degrees = (least: number, most: number) =>
  field({
    read(typed) {
      const value = Number(tidy(typed).replace(',', '.'));
      return value >= least && value <= most
        ? succeed({ value })
        : refuse(`is not in Argentina: it must be from ${least} to ${most}`);
    },
  });
