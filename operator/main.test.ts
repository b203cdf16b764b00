import { execFile } from 'node:child_process';
import { DAY_MS } from '@domain/time';
import manifest from '../package.json';
import { claimPorts, HOST } from '../scripts/lib/ports';
import { importedAccount } from '../test/importFiles';

const operator = (args: string[], env = {}) =>
  new Promise<any>(resolve =>
    execFile(
      process.execPath,
      [
        ...manifest.scripts.operator.split(' ').slice(1),
        '--project',
        process.env.GCLOUD_PROJECT!,
        ...args,
      ],
      { env: { ...process.env, ...env } },
      (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, stdout, stderr }),
    ),
  );
const resultOf = async (...args: string[]) =>
  JSON.parse((await operator(args)).stdout);
const refusal = (line: string) => ({
  code: 1,
  stdout: '',
  stderr: `${line}\n`,
});

const callAuth = (method: string, body: object) =>
  fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:${method}`,
    {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        authorization: 'Bearer owner',
      },
      body: JSON.stringify({
        ...body,
        targetProjectId: process.env.GCLOUD_PROJECT,
      }),
    },
  ).then(response => response.json());

test('takes the samples from import to a bill and a password, printing only results', async () => {
  expect(
    await resultOf('import', 'products', 'operator/samples/products.csv'),
  ).toMatchObject({ created: 6 });
  const nextMonth = new Date(Date.now() + 32 * DAY_MS).toISOString();
  const [usage, link] = await Promise.all([
    resultOf('import', 'usage', 'operator/samples/usage.csv'),
    operator(['password-link', '9.876.543']),
    resultOf('run-due', '--now', nextMonth),
  ]);
  expect(usage).toMatchObject({ recorded: 7 });
  const shown = await resultOf('show', '011 15 5555-0201');
  expect(shown).toMatchObject({ remainingMB: 15360, balanceCents: 0 });
  expect(shown.bills[0]).toMatchObject({
    id: expect.any(String),
    status: 'unpaid',
  });

  const oobCode = new URL(link.stdout).searchParams.get('oobCode');
  const { uid, alias } = await importedAccount({ dni: '9876543' });
  await callAuth('resetPassword', { oobCode, newPassword: 'my own words' });
  expect(
    await callAuth('signInWithPassword', {
      email: alias,
      password: 'my own words',
    }),
  ).toMatchObject({ localId: uid });
});

test('says in one line that the demo is not running', async () => {
  const closed = `${HOST}:${(await claimPorts()).firestore}`;
  expect(
    await operator(['show', '1155550201'], { FIRESTORE_EMULATOR_HOST: closed }),
  ).toEqual(
    refusal(
      'The demo is not running: start it with `npm run demo`, or name a project with --project.',
    ),
  );
});

test("does not move a real project's clock", async () => {
  // The emulators' addresses stay in the environment, so nothing could leave this machine.
  expect(
    await operator([
      'run-due',
      '--now',
      '2030-01-01',
      '--project',
      'not-a-demo',
    ]),
  ).toEqual(refusal('--now works on the emulators only.'));
});
