import { refuse, succeed } from '@domain/result';
import { fold, tidy } from '@domain/text';
import type { Day } from '@domain/time';
import type { Cell, DateOrder, Dialect, Reading } from '../csv/cells';
import { quoted, trackProgress } from '../output';
import type { Column } from './columns';
import { dialectsByHeader, dialectsByRows } from './dialects';
import { remembering } from './remembering';
import type { RowList } from './RowList';
import type { Table } from './Table';

const SPREADSHEET_ERROR = /^#(N\/[AD]|[¡¿]?[A-Z/0]+[!?]|#+)$/;
const TOTALS_LABEL = /^(sub ?|grand? |suma )?total(es|s)?\b/;

const hasContent = (text = '') => /[\p{L}\p{N}]/u.test(text);

function readCell<T>(cell: Cell<T>, saved: string, dialect: Dialect) {
  // `="011…"` keeps a spreadsheet from dropping the zero. The parser leaves quotes that a space follows.
  const text = saved.replace(/^="(.*)"\s*$|^"(.*)"\s+$/, '$1$2').trim();
  if (!tidy(text)) {
    return cell.mayBeEmpty ? succeed({ value: null }) : refuse('is empty');
  }
  const reading: Reading<T> = SPREADSHEET_ERROR.test(text)
    ? refuse("is a spreadsheet's error")
    : cell.read(text, dialect);
  return reading.ok
    ? reading
    : { ...reading, reason: `${quoted(text)} ${reading.reason}` };
}

function rowReader(columns: Column[], dialects: Dialect[]) {
  const readers = columns.map((column, at) => ({
    column,
    read: remembering(text => readCell(column.cell, text, dialects[at] ?? {})),
  }));
  return (cells: string[]) => {
    const values: Record<string, unknown> = {};
    const faults = [];
    for (const { column, read } of readers) {
      const text = cells[column.index];
      const reading: Reading<unknown> =
        text === undefined && !column.cell.isOptional
          ? refuse('is missing: the row has too few cells')
          : read(text ?? '');
      if (!reading.ok) {
        faults.push({ ...reading, name: column.name });
      } else if (reading.value !== null) {
        values[column.field] = reading.value;
      }
    }
    return { values, faults };
  };
}

/** It says "Total", and beside that has only sums. */
function isTotalsRow(cells: string[], columns: Column[]) {
  const label = cells.findIndex(text => TOTALS_LABEL.test(fold(text)));
  return (
    label >= 0 &&
    columns.every(
      ({ cell, index }) =>
        index === label ||
        cell.holds === 'quantity' ||
        !hasContent(cells[index]),
    )
  );
}

/** The values in each good row, by field. The other rows go to `problems`, until that is full. */
export async function* readRows(
  table: Table,
  columns: Column[],
  { dates, today }: { dates?: DateOrder; today: Day },
  problems: RowList,
) {
  const { header } = table;
  const byHeader = dialectsByHeader(table, columns, dates);
  const advance = trackProgress('rows read');
  const unclearColumns = new Set<string>();
  let read = rowReader(columns, byHeader);
  let hasLookedAhead = false;
  let row = table.headerRow;

  for await (const cells of table.rows()) {
    row++;
    advance(1);
    if (!cells.some(hasContent)) {
      continue;
    }
    let { values, faults } = read(cells);
    if (!hasLookedAhead && faults.some(({ isUnclear }) => isUnclear)) {
      hasLookedAhead = true;
      read = rowReader(
        columns,
        await dialectsByRows(table, columns, byHeader, today),
      );
      ({ values, faults } = read(cells));
    }
    const extra = cells.slice(header.length).find(hasContent);
    if (extra) {
      const cause = `${quoted(extra)} is beyond the last column: put quotes around a value that holds the separator`;
      problems.add(row, `${header.length + 1}`, cause);
    } else if (faults.length === 0) {
      yield { row, values };
    } else if (`${cells}` !== `${header}` && !isTotalsRow(cells, columns)) {
      // One answer settles the whole column, so it is asked for once.
      for (const { name, reason, isUnclear } of faults) {
        if (!(isUnclear && unclearColumns.has(name))) {
          problems.add(row, name, reason);
        }
        if (isUnclear) {
          unclearColumns.add(name);
        }
      }
    }
    if (problems.isFull) {
      return;
    }
  }
}
