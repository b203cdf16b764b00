import { writeFileSync } from 'node:fs';
import { describeApi } from './describeApi';

writeFileSync(
  'docs/openapi.json',
  `${JSON.stringify(describeApi(), null, 2)}\n`,
);
