import { mustUpdate } from './appVersion';

test.each([
  [undefined, '1.0.0', false],
  [undefined, '1.0.1', true],
  ['1.1.0', '1.1.0', false],
  ['1.1.0-beta.2', '1.1.0', false],
  ['1.9.0', '1.10.0', true],
  ['2.0.0', '1.10.3', false],
  ['latest', '1.0.0', true],
])('version %s under a minimum of %s must update: %s', (app, min, must) =>
  expect(mustUpdate(app, { minAppVersion: min })).toBe(must),
);
