import { createConfig, lintFromString } from '@redocly/openapi-core';
import stored from '../../docs/openapi.json';
import { describeApi } from './describeApi';

test('docs/openapi.json is what `npm run openapi` writes', () => {
  expect(stored).toEqual(JSON.parse(JSON.stringify(describeApi())));
});

test("it passes Redocly's recommended rules", async () => {
  const problems = await lintFromString({
    source: JSON.stringify(stored),
    // The API is the carrier's own, and has no licence to name.
    config: await createConfig({
      extends: ['recommended'],
      rules: { 'info-license': 'off' },
    }),
  });
  expect(
    problems.map(({ ruleId, message, location }) => [
      ruleId,
      message,
      location[0].pointer,
    ]),
  ).toEqual([]);
});
