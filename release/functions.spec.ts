import { cpSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { expect, test } from '@playwright/test';
import { REGION, type Contract } from '../domain/contract';
import { functions } from '../firebase.json';
import { outputOf } from './outputOf';

const PRINT_REGIONS = `JSON.stringify(Object.fromEntries(
  Object.entries(require('.')).map(([name, made]) => [name, made.__endpoint?.region])))`;

const calls = readdirSync('domain')
  .filter(feature => existsSync(`domain/${feature}/calls.ts`))
  .flatMap(feature =>
    Object.values<Contract>(require(`../domain/${feature}/calls`)),
  )
  .filter(declared => declared.access)
  .map(contract => contract.name);

let upload: string;
test.beforeAll(() => {
  upload = mkdtempSync(join(tmpdir(), 'functions-'));
});
test.afterAll(() => rmSync(upload, { recursive: true }));

test('the built functions install and load outside the checkout, with every call', async () => {
  await outputOf(functions.predeploy.split(' '));
  cpSync(functions.source, upload, {
    recursive: true,
    filter: file => !functions.ignore.includes(basename(file)),
  });
  await outputOf(['npm', 'ci', '--prefer-offline', '--no-audit'], upload);

  const regions = JSON.parse(
    await outputOf(['node', '-p', PRINT_REGIONS], upload),
  );

  expect(Object.keys(regions)).toEqual(
    expect.arrayContaining([...calls, 'startSignIn', 'scheduledWork']),
  );
  expect(new Set(Object.values(regions).flat())).toEqual(new Set([REGION]));
});
