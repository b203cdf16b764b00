import { writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { outputOf } from '../test/release/outputOf';

const BUILDS = {
  web: 'npm run build:web',
  phone:
    'npx react-native bundle --entry-file index.js --platform android --dev false --minify false --max-workers 1 --bundle-output .run/release/refused.js',
};

for (const [name, command] of Object.entries(BUILDS)) {
  test(`a ${name} release without a Firebase project says what to fill in`, async () => {
    const settings = test.info().outputPath('project.json');
    writeFileSync(settings, JSON.stringify({ firebase: { apiKey: '' } }));

    await expect(
      outputOf(['env', `STAND_IN_PROJECT=${settings}`, ...command.split(' ')]),
    ).rejects.toThrow('fill in apiKey, authDomain, projectId, appId');
  });
}
