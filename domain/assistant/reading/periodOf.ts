import {
  addDays,
  addMonths,
  dayOfMonth,
  startOfDayMs,
  wallClock,
  type Day,
} from '../../time';
import type { Days, Period } from '../question';

const namesOf = (list: string) => list.split(/\s+/);

const MONTHS = namesOf(`enero|january febrero|february marzo|march abril|april
  mayo|may(?!\\si\\b) junio|june julio|july agosto|august septiembre|september
  octubre|october noviembre|november diciembre|december`);
const WEEKDAYS = namesOf(`domingo|sunday lunes|monday martes|tuesday
  miercoles|wednesday jueves|thursday viernes|friday sabado|saturday`);
const [MONDAY, SATURDAY] = [1, 6];
const NUMBERS = {
  'un|una|one|a': 1,
  'dos|two': 2,
  'tres|three': 3,
  'cuatro|four': 4,
  'cinco|five': 5,
  'seis|six': 6,
  'siete|seven': 7,
  'ocho|eight': 8,
  'nueve|nine': 9,
  'diez|ten': 10,
  'quince|fifteen': 15,
  'veinte|twenty': 20,
  'treinta|thirty': 30,
};

const MONTH = `(${MONTHS.join('|')})`;
const YEAR = '(?: (?:de |del )?(20\\d\\d|ano pasado))?';
const DATE = '([12]\\d|3[01]|0?[1-9])(?: (?:st|nd|rd|th))?';
const NO_QUANTITY = '(?! ?(?:\\d|/|gb|gigas?|megas|mb))';
const COUNT = `(\\d{1,3}|${Object.keys(NUMBERS).join('|')})`;
const UNIT = '(dias?|days?|semanas?|weeks?|mes|meses|months?)';

const indexIn = (names: string[], word: string) =>
  names.findIndex(name => new RegExp(`^(?:${name})$`).test(word));

const countOf = (word: string) =>
  Object.values(NUMBERS)[indexIn(Object.keys(NUMBERS), word)] ?? Number(word);

const span = (from: Day, days = 1): Days => ({
  from,
  to: addDays(from, days - 1),
});

const monthOf = (day: Day, monthsBack = 0): Days => ({
  from: addMonths(day, -monthsBack, 1),
  to: addMonths(day, -monthsBack, 31),
});

const yearOf = (day: Day) => Number(day.slice(0, 4));
const wholeYear = (year: number | string): Days => ({
  from: `${year}-01-01`,
  to: `${year}-12-31`,
});

const lastWeekday = (weekday: number, until: Day) =>
  addDays(until, -((wallClock(startOfDayMs(until)).day() - weekday + 7) % 7));

const weekOf = (day: Day) => span(lastWeekday(MONDAY, day), 7);

function goBack(today: Day, count: string, unit: string) {
  if (unit.startsWith('m')) {
    const day = addMonths(today, -countOf(count));
    return { day, around: monthOf(day) };
  }
  const inDays = unit.startsWith('d');
  const day = addDays(today, -countOf(count) * (inDays ? 1 : 7));
  return { day, around: inDays ? span(day) : weekOf(day) };
}

const ago = (today: Day, count: string, unit: string) =>
  goBack(today, count, unit).around;

const trailing = (today: Day, count: string, unit: string): Days => ({
  from: addDays(goBack(today, count, unit).day, 1),
  to: today,
});

/** With no year it is the latest such month, but the one after this is still to come. */
function monthNumbered(today: Day, index: number, year?: string) {
  const ahead = index + 1 - Number(today.slice(5, 7));
  const yearsBack = Number(year) ? yearOf(today) - Number(year) : 1;
  return monthOf(
    today,
    year ? 12 * yearsBack - ahead : ((13 - ahead) % 12) - 1,
  );
}

const monthNamed = (today: Day, month: string, year?: string) =>
  monthNumbered(today, indexIn(MONTHS, month), year);

/** From one day of a month to another. With no month, the latest that has begun. */
function dates(today: Day, first: string, last: string, month?: Days): Period {
  const { from, to } =
    month ?? monthOf(today, Number(first) > dayOfMonth(today) ? 1 : 0);
  return Number(first) > Number(last) || Number(last) > dayOfMonth(to)
    ? 'unclear'
    : span(addDays(from, Number(first) - 1), Number(last) - Number(first) + 1);
}

type Reader = Period | null | ((today: Day, ...groups: string[]) => Period);

/** Each takes its words out of the sentence, so the more exact come first. Null is no period. */
const PATTERNS: [string, Reader][] = [
  ['fin de mes|end of the month|(?:hasta|dia de) hoy|hoy en dia', null],
  ['buen dia|good (?:morning|afternoon|evening)|mas tarde', null],
  [
    `(?:del|entre el|desde el|from|between) ${DATE} (?:al|y el|hasta el|to|and) ${DATE}(?: (?:de |of )?${MONTH}${YEAR})?`,
    (today, first, last, month, year) =>
      dates(
        today,
        first,
        last,
        month ? monthNamed(today, month, year) : undefined,
      ),
  ],
  [
    `${DATE} (?:de |of )?${MONTH}${YEAR}`,
    (today, date, month, year) =>
      dates(today, date, date, monthNamed(today, month, year)),
  ],
  [
    `${MONTH} ${DATE}${NO_QUANTITY}`,
    (today, month, date) => dates(today, date, date, monthNamed(today, month)),
  ],
  [
    `${DATE}/(1[0-2]|0?[1-9])(?:/(?:20)?(\\d\\d))?`,
    (today, date, month, year) =>
      dates(
        today,
        date,
        date,
        monthNumbered(today, Number(month) - 1, year && `20${year}`),
      ),
  ],
  [`(?:mes de |month of )?${MONTH}${YEAR}(?: pasado)?`, monthNamed],
  [
    'anteayer|antier|anteanoche|antes de ayer|day before yesterday',
    today => span(addDays(today, -2)),
  ],
  [
    '(?:ayer|anoche|yesterday|last night)(?: (?:a|por) la \\w+)?',
    today => span(addDays(today, -1)),
  ],
  [
    'hoy(?: (?:a|por) la \\w+)?|today|tonight|esta (?:manana|tarde|noche)|this (?:morning|afternoon|evening)|(?:va del|en el) dia',
    today => span(today),
  ],
  ['(?:a|por) la manana', 'unclear'],
  [
    'manana|tomorrow|\\w+ que viene|(?:proxim[oa]|siguiente|next) \\w+',
    'future',
  ],
  [`hace ${COUNT} ${UNIT}`, ago],
  [`${COUNT} ${UNIT} (?:ago|atras)`, ago],
  [`(?:ultim[oa]s|est[oa]s|last|past) ${COUNT} ${UNIT}`, trailing],
  [
    '(?:ultim[oa]|past|the last) (semana|week|mes|month)',
    (today, unit) => trailing(today, '1', unit),
  ],
  [
    '(?:finde|fin de semana) pasado|last weekend',
    today => span(lastWeekday(SATURDAY, addDays(today, -2)), 2),
  ],
  [
    'finde|fin de semana|weekend',
    today => span(lastWeekday(SATURDAY, today), 2),
  ],
  [
    'semana (?:pasada|anterior)|(?:last|previous) weeks?',
    today => weekOf(addDays(today, -7)),
  ],
  ['(?:esta|la) semana|this weeks?', weekOf],
  [
    `(last )?(${WEEKDAYS.join('|')})( pasado)?`,
    (today, last, weekday, past) =>
      span(
        lastWeekday(
          indexIn(WEEKDAYS, weekday),
          addDays(today, last || past ? -1 : 0),
        ),
      ),
  ],
  ['mes antepasado', today => monthOf(today, 2)],
  [
    'mes (?:pasado|anterior|que paso)|(?:last|previous) months?',
    today => monthOf(today, 1),
  ],
  ['(?:este|del|en el) mes|this months?', 'thisMonth'],
  ['ano pasado|last year', today => wholeYear(yearOf(today) - 1)],
  ['(?:este|del|en el) ano|this year', today => wholeYear(yearOf(today))],
  ['(?:en|in|en el) (20\\d\\d)', (_, year) => wholeYear(year)],
  [
    `(?:el|el dia|on the) ${DATE}${NO_QUANTITY}`,
    (today, date) => dates(today, date, date),
  ],
  [
    `otro dia|other day|(?:ultim[oa]s|estos|few) ${UNIT}|meses|months|anteriores|pasados|horas?|hours?|rato|` +
      'tarde|noche|madrugada|night|quincena|trimestre|semestre|vacaciones|verano|invierno|navidad|' +
      'fiestas|feriado|holidays|vacation|summer|winter|christmas|promedio|diario|por dia|average|daily|per day|ago',
    'unclear',
  ],
  ['anterior|pasad[oa]|previous|last cycle', 'previous'],
  ['ultim[oa]|latest|last', 'latest'],
];

/** The time that a sentence names. Several days or months are the span that holds them all. */
export function periodOf(sentence: string, today: Day): Period | null {
  const named: Period[] = [];
  PATTERNS.reduce(
    (rest, [pattern, reader]) =>
      rest.replace(new RegExp(`\\b(?:${pattern})\\b`, 'g'), (_, ...groups) => {
        if (reader) {
          named.push(
            typeof reader === 'function' ? reader(today, ...groups) : reader,
          );
        }
        return '·';
      }),
    sentence,
  );
  const days = named
    .flatMap(one => (typeof one === 'string' ? [] : [one.from, one.to]))
    .sort();
  const [from] = days;
  if (!from || named.includes('unclear')) {
    return named.includes('unclear') ? 'unclear' : (named[0] ?? null);
  }
  const isOpen =
    named.length === 1 && /\b(?:desde|since)\b(?!.* hasta el)/.test(sentence);
  return from > today ? 'future' : { from, to: isOpen ? today : days.at(-1)! };
}
