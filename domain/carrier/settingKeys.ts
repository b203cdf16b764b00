import { z } from 'zod';
import { refuse, succeed } from '../result';
import { carrierSettingsSchema, DEFAULT_SETTINGS } from './settings';

interface Setting {
  /** As the operator types it: `sharing.enabled`. */
  key: string;
  value: unknown;
  schema: z.ZodTypeAny;
}

/** Every key that the operator sets, with the value that it has in `settings`. */
export function listSettings(
  settings: unknown = DEFAULT_SETTINGS,
  withDefault: z.ZodCatch<z.ZodTypeAny> = carrierSettingsSchema,
  path: string[] = [],
): Setting[] {
  const schema = withDefault.removeCatch();
  return schema instanceof z.ZodObject
    ? Object.entries(settings as object).flatMap(([name, value]) =>
        name === 'linked'
          ? []
          : listSettings(value, schema.shape[name], [...path, name]),
      )
    : [{ key: path.join('.'), value: settings, schema }];
}

const FLAGS = new Map([
  ...['true', 'on', 'yes', '1'].map(word => [word, true] as const),
  ...['false', 'off', 'no', '0'].map(word => [word, false] as const),
]);

function readAs(schema: z.ZodTypeAny, typed: string) {
  if (schema instanceof z.ZodBoolean) {
    return { value: FLAGS.get(typed.toLowerCase()), kind: 'true or false' };
  }
  if (schema instanceof z.ZodNumber) {
    return {
      // "50.000" is fifty to some and fifty thousand to others.
      value: /^\d+$/.test(typed) ? Number(typed) : undefined,
      kind: `a whole number from ${schema.minValue} to ${schema.maxValue}, in digits alone`,
    };
  }
  const kind =
    schema instanceof z.ZodEnum ? `one of ${schema.options.join(', ')}` : null;
  return { value: typed, kind };
}

/** A value as it was typed. A refusal's reason names what the key takes. */
export function parseSetting({ schema }: Setting, typed: string) {
  const { value, kind } = readAs(schema, typed.trim());
  const parsed = schema.safeParse(value);
  return parsed.success
    ? succeed({ value: parsed.data as unknown })
    : refuse(kind ?? String(parsed.error.issues[0]?.message));
}
