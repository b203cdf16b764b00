import { refuse, succeed } from '@domain/result';
import { startOfDayMs } from '@domain/time';
import type { Cell } from './Cell';
import { dayCell } from './dayCell';

const MOMENT = /^(\S+?)(?:[T ](\d\d:[\d:.]+)(Z|[+-]\d\d:?\d\d)?)?$/;

/** With no offset it is Buenos Aires time, whatever the machine's zone. */
export const momentCell: Cell<number> = {
  read(text, dialect) {
    const [, date = '', time = '00:00', offset] = MOMENT.exec(text) ?? [];
    const day = dayCell.read(date, dialect);
    if (day.ok) {
      const atMs = offset
        ? Date.parse(`${day.value}T${time}${offset}`)
        : startOfDayMs(day.value) + Date.parse(`1970-01-01T${time}Z`);
      if (!Number.isNaN(atMs)) {
        return succeed({ value: atMs });
      }
    }
    return refuse('is not a time: write it as 2027-03-15 or 2027-03-15T09:30');
  },
};
