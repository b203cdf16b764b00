import { missingIndexes } from './missingIndexes';
import { untestedRules } from './untestedRules';

describe('missingIndexes', () => {
  const NONE = { indexes: [], fieldOverrides: [] };
  const usage = (queryScope, ...fields) => ({
    reports: [
      {
        index: {
          name: 'projects/demo-a/databases/(default)/collectionGroups/bills/indexes/_',
          queryScope,
          fields: [...fields, ['__name__', 'ASCENDING']].map(
            ([fieldPath, order]) => ({ fieldPath, order }),
          ),
        },
      },
    ],
  });
  const entryIn = fault => JSON.parse(fault.slice(fault.indexOf('{')));

  test('names a composite index once, until the same one is declared', () => {
    const by = order =>
      usage('COLLECTION', ['status', 'ASCENDING'], ['due', order]);
    const faults = missingIndexes([by('ASCENDING'), {}, by('ASCENDING')], NONE);
    const declared = { ...NONE, indexes: faults.map(entryIn) };

    expect(faults).toEqual([
      expect.stringContaining('"indexes": {"collectionGroup":"bills"'),
    ]);
    expect(missingIndexes([by('ASCENDING')], declared)).toEqual([]);
    expect(missingIndexes([by('DESCENDING')], declared)).toHaveLength(1);
  });

  test("a collection group's single field needs an override that keeps the automatic indexes", () => {
    const used = [usage('COLLECTION_GROUP', ['due', 'ASCENDING'])];
    const override = entryIn(missingIndexes(used, NONE)[0]);
    const groupOnly = { ...override, indexes: override.indexes.slice(-1) };

    expect(
      missingIndexes(used, { ...NONE, fieldOverrides: [override] }),
    ).toEqual([]);
    expect(
      missingIndexes(used, { ...NONE, fieldOverrides: [groupOnly] }),
    ).toHaveLength(1);
  });
});

describe('untestedRules', () => {
  const expression = (line, result, children?) => ({
    sourcePosition: { line, currentOffset: line, endOffset: 99 },
    values: result === null ? undefined : [{ value: { boolValue: result } }],
    children,
  });
  const denied = { report: [expression(1, false, [expression(2, null)])] };
  const allowed = { report: [expression(1, true, [expression(2, true)])] };

  test('names what never ran and what never allowed', () => {
    expect(untestedRules([denied])).toEqual([
      'firestore.rules:2 has a part that no test ran.',
      'firestore.rules:1 allowed nothing in any test.',
    ]);
  });

  test('one project that ran a rule is enough', () => {
    expect(untestedRules([denied, allowed])).toEqual([]);
  });
});
