import { z } from 'zod';
import { OperatorError } from '../OperatorError';
import { id, isRecord, record } from './fields';
import { SECTIONS, type Item, type Section } from './sections';

const MOST_SHOWN = 100;

const KINDS: Record<string, string> = {
  array: 'a list',
  object: 'an object',
  string: 'text',
  boolean: 'true or false',
};

const errorMap: z.ZodErrorMap = (issue, { defaultError, data }) => {
  const unit = typeof data === 'string' ? ' characters' : '';
  switch (issue.code) {
    case 'invalid_type':
      return {
        message:
          data === undefined
            ? 'is missing'
            : `must be ${KINDS[issue.expected]}`,
      };
    case 'too_big':
      return { message: `is over ${issue.maximum}${unit}` };
    case 'too_small':
      return { message: `is under ${issue.minimum}${unit}` };
    default:
      return { message: defaultError };
  }
};

/** One line for each bad field. */
const describe = (place: string, error: z.ZodError) =>
  error.issues.flatMap(issue => {
    const fields =
      issue.code === 'unrecognized_keys'
        ? issue.keys
        : [issue.path.filter(step => typeof step === 'string').join('.')];
    return fields.map(
      name =>
        `${place}${name && `, field ${name.slice(0, 60)}`}: ${issue.message}`,
    );
  });

const refusal = (problems: string[]) =>
  new OperatorError(
    [
      ...problems.slice(0, MOST_SHOWN),
      ...(problems.length > MOST_SHOWN ? ['and more'] : []),
      'Nothing was imported.',
    ].join('\n'),
  );

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const cause = (error as Error).message.replace(
      /at position (\d+).*/,
      (_, at) => `on line ${text.slice(0, Number(at)).split('\n').length}`,
    );
    throw refusal([`the file is not JSON: ${cause}`]);
  }
}

const fileSchema = record(
  Object.fromEntries(
    SECTIONS.map(({ collection, mostItems }) => [
      collection.path,
      z
        .array(z.unknown())
        .max(mostItems, `has over ${mostItems} items`)
        .optional(),
    ]),
  ),
);

function readItems(section: Section, listed: unknown[], problems: string[]) {
  const items: Item[] = [];
  const firstUse = new Map<string, number>();
  for (const [index, raw] of listed.entries()) {
    const { data, error } = section.item.safeParse(raw, { errorMap });
    const name = data?.id ?? id.safeParse(isRecord(raw) && raw.id).data;
    const place = `${section.collection.path}, item ${index + 1}${name ? ` (${name})` : ''}`;
    if (name && firstUse.has(name)) {
      problems.push(`${place}, field id: repeats item ${firstUse.get(name)}`);
    } else if (name) {
      firstUse.set(name, index + 1);
    }
    if (error) {
      problems.push(...describe(place, error));
    } else {
      items.push(data);
    }
  }
  return items;
}

/** The lists that a catalogue file has. If anything is bad it throws, naming each item, field and cause. */
export function readCatalogue(text: string) {
  const file = fileSchema.safeParse(parseJson(text), { errorMap });
  if (file.error) {
    throw refusal(describe('the file', file.error));
  }
  const problems: string[] = [];
  const lists = SECTIONS.flatMap(section => {
    const { collection } = section;
    const listed = file.data[collection.path];
    return listed
      ? { collection, items: readItems(section, listed, problems) }
      : [];
  });
  if (lists.length === 0) {
    problems.push('the file has no list to import');
  }
  if (problems.length > 0) {
    throw refusal(problems);
  }
  return lists;
}
