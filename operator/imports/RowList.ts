import { OperatorError } from '../OperatorError';

const MOST_SHOWN = 1000;

/** Lines about a file's rows, which come in any order. It keeps those of the first rows. */
export class RowList {
  private lines: { row: number; text: string }[] = [];
  count = 0;

  get isFull() {
    return this.count > MOST_SHOWN;
  }

  /** `row` is as a spreadsheet numbers it. */
  add(row: number, column: string | null, text: string) {
    const place = column ? `row ${row}, column ${column}` : `row ${row}`;
    this.count++;
    if (this.lines.push({ row, text: `${place}: ${text}` }) > 2 * MOST_SHOWN) {
      this.lines = this.firsts();
    }
  }

  toString() {
    const shown = this.firsts().map(({ text }) => text);
    return [...shown, ...(this.isFull ? ['and more'] : [])].join('\n');
  }

  /** Ends the import, if the list holds anything. */
  refuse(ending = 'Nothing was imported.') {
    if (this.count > 0) {
      throw new OperatorError(`${this}\n${ending}`);
    }
  }

  private firsts() {
    return this.lines.sort((a, b) => a.row - b.row).slice(0, MOST_SHOWN);
  }
}
