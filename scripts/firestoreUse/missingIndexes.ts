import { isDeepStrictEqual } from 'node:util';

interface Mode {
  order?: string;
  arrayConfig?: string;
}

interface Index {
  queryScope: string;
  fields: ({ fieldPath: string } & Mode)[];
}

/** The emulator's report. It leaves out the indexes that Firestore makes by itself. */
export interface IndexUsage {
  reports?: { index: Index & { name: string } }[];
}

interface Declared {
  indexes: (Index & { collectionGroup: string })[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: ({ queryScope: string } & Mode)[];
  }[];
}

// An override replaces these, so one that adds an index has to restate them.
const AUTOMATIC = ['ASCENDING', 'DESCENDING'].map(order => ({
  queryScope: 'COLLECTION',
  order,
}));

const holds = (list: object[], entry: object) =>
  list.some(listed => isDeepStrictEqual(listed, entry));

const lack = (list: keyof Declared, entry: object) =>
  `firestore.indexes.json lacks, under "${list}": ${JSON.stringify(entry)}`;

/** One line, with the entry to add, for each index that a query needed and the file lacks. */
export function missingIndexes(usages: IndexUsage[], declared: Declared) {
  const reports = usages.flatMap(usage => usage.reports ?? []);
  const faults = reports.flatMap(
    ({ index: { name, queryScope, ...index } }) => {
      const collectionGroup = name.split('/').at(-3);
      const fields = index.fields.filter(
        field => field.fieldPath !== '__name__',
      );
      const [first, ...others] = fields;
      if (!first || others.length > 0) {
        const composite = { collectionGroup, queryScope, fields };
        return holds(declared.indexes, composite)
          ? []
          : lack('indexes', composite);
      }

      const { fieldPath, ...mode } = first;
      const indexes = [...AUTOMATIC, { queryScope, ...mode }];
      const override = declared.fieldOverrides.find(
        entry =>
          entry.collectionGroup === collectionGroup &&
          entry.fieldPath === fieldPath,
      );
      return indexes.every(entry => holds(override?.indexes ?? [], entry))
        ? []
        : lack('fieldOverrides', { collectionGroup, fieldPath, indexes });
    },
  );
  return [...new Set(faults)].sort();
}
