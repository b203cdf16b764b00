import * as messages from './messages';

/** Names, loanwords and patterns. */
const SAME_IN_BOTH =
  /^(No|Total|Chats|Español|English|D MMM( YYYY)?|DNI( {{dni}})?|SMS|APN|e?SIM|Natural Earth .*|MCC|MNC|Samsung|Motorola|Xiaomi|iPhone)$/;

const pairsOf = (es, en, key) =>
  typeof es === 'string'
    ? [{ key, es, en }]
    : Object.keys(es).flatMap(part =>
        pairsOf(es[part], en[part], `${key}.${part}`),
      );

const pairs = Object.entries(messages).flatMap(([name, { es, en }]) =>
  pairsOf(es, en, name),
);
const PLACEHOLDER = /{{\w+}}/g;

test('no text is left untranslated', () => {
  const untranslated = pairs
    .filter(
      ({ es, en }) => es === en && /\p{L}/u.test(es.replace(PLACEHOLDER, '')),
    )
    .map(({ es }) => es)
    .filter(text => !SAME_IN_BOTH.test(text));
  expect(untranslated).toEqual([]);
});

test('both languages fill in the same values', () => {
  const placeholders = text => String(text.match(PLACEHOLDER)?.sort());
  expect(
    pairs.filter(({ es, en }) => placeholders(es) !== placeholders(en)),
  ).toEqual([]);
});
