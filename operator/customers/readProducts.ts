import { isMobile, PRODUCT_TYPES, productSchema } from '@domain/line/product';
import { fold } from '@domain/text';
import {
  choiceCell,
  countCell,
  dayCell,
  dniCell,
  emailCell,
  numberCell,
  optional,
  orEmpty,
  pesosCell,
  phoneCell,
  textCell,
} from '../csv/cells';
import { refuseProblems, type Problem } from '../csv/problems';
import { readCsv, type RowOf } from '../csv/readCsv';
import { withoutRepeats } from '../csv/withoutRepeats';
import { groupBy } from '../groupBy';

const COLUMNS = {
  dni: dniCell,
  name: textCell,
  type: choiceCell(PRODUCT_TYPES),
  number: numberCell,
  plan: textCell,
  price: pesosCell,
  data_mb: orEmpty(countCell),
  minutes: orEmpty(countCell),
  sms: orEmpty(countCell),
  cycle_start: dayCell,
  mobile: optional(phoneCell),
  email: optional(emailCell),
  balance: optional(pesosCell),
  status: optional(choiceCell(productSchema.shape.status.options)),
};

export type ProductRow = RowOf<typeof COLUMNS>;

/** What a file says of one DNI. Null is "not stated". */
export interface Holder {
  dni: string;
  name: string;
  email: string | null;
  mobile: string | null;
  rows: ProductRow[];
}

/** What a row's type asks of its other cells. */
function typeProblems(product: ProductRow): Problem[] {
  const { row, type, number } = product;
  const problems: Problem[] = [];
  const phone = phoneCell.read(number, {});
  if (!phone.ok && (isMobile(product) || type === 'landline')) {
    const cause = `"${number}" ${phone.reason}`;
    problems.push({ row, column: 'number', cause });
  }
  for (const column of ['data_mb', 'minutes', 'sms'] as const) {
    if (isMobile(product) && product[column] === null) {
      problems.push({ row, column, cause: 'is empty: write 0 for none' });
    }
  }
  return problems;
}

/** "FERNANDEZ, Lucia" and "Lucía Fernández" agree. */
const gistOf = (text: string) => fold(text).split(/[ ,]+/).sort().join(' ');

/** Rows of one DNI that disagree may be two people, who must not share an account. */
const holderProblems = (rows: ProductRow[]) =>
  (['name', 'mobile', 'email'] as const).flatMap(column => {
    const stated = rows.flatMap(({ row, dni, [column]: value }) =>
      value ? [{ row, dni, [column]: gistOf(value) }] : [],
    );
    return withoutRepeats(stated, ({ dni }) => `DNI ${dni}`).problems;
  });

/** The holders in a products file, after every check that needs no database. */
export function readProducts(text: string): Holder[] {
  const { rows, problems } = withoutRepeats(
    readCsv(text, COLUMNS),
    ({ number }) => `number ${number}`,
  );
  const groups = [...groupBy(rows, ({ dni }) => dni).values()];
  refuseProblems([
    ...problems,
    ...rows.flatMap(typeProblems),
    ...groups.flatMap(holderProblems),
  ]);
  return groups.map(own => ({
    dni: own[0].dni,
    name: own[0].name,
    email: own.find(({ email }) => email)?.email ?? null,
    mobile: own.find(({ mobile }) => mobile)?.mobile ?? null,
    rows: own,
  }));
}
