import { parseDni } from '@domain/identity/dni';
import { parsePhone } from '@domain/identity/phone';
import { parseProductNumber } from '@domain/identity/productNumber';
import { PHONE_CAUSES } from '@domain/imports/productRecord';
import { refuse, succeed } from '@domain/result';
import { tidy } from '@domain/text';
import { inFull, valueOr, type Cell } from './Cell';
import { textCell } from './textCells';

/** For digits that name something, which a spreadsheet takes for a quantity unless they follow a `'`. */
const identifierCell = (read: Cell<string>['read']) =>
  inFull((text, dialect) =>
    read(
      tidy(text).replace(/^'|^(\d+|\d{1,3}(?:\.\d{3})+)[.,]00?$/, '$1'),
      dialect,
    ),
  );

export const idCell = identifierCell(textCell.read);

export const dniCell = identifierCell(text =>
  valueOr(
    parseDni(text.replace(/,(?=\d{3}\b)/g, '')),
    'is not a DNI of 7 or 8 digits, nor a CUIL or CUIT with its check digit',
  ),
);

export const phoneCell = identifierCell(text => {
  const phone = parsePhone(text);
  return phone.ok
    ? succeed({ value: phone.number })
    : refuse(PHONE_CAUSES[phone.reason]);
});

/** A product's number: a phone's, or an internet service's. */
export const numberCell = identifierCell(text =>
  valueOr(
    parseProductNumber(text),
    'is not a phone number, nor a service number of up to 32 letters, digits and hyphens',
  ),
);
