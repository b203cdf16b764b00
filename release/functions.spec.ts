import { cpSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { expect, test } from '@playwright/test';
import { REGION, type Contract } from '../domain/contract';
import { DAY_MS } from '../domain/time';
import { functions } from '../firebase.json';
import { engines } from '../functions/package.json';
import { outputOf } from '../test/release/outputOf';

/** The most that Cloud Run lets one function of a new project scale to. */
const NEW_PROJECT_CPUS = 10;

const PRINT_ENDPOINTS = `
  const list = (all, group = '') => Object.entries(all).flatMap(([name, made]) =>
    typeof made === 'function' ? [[group + name, made.__endpoint]] : list(made, name + '.'));
  JSON.stringify(Object.fromEntries(list(require('.'))))`;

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

  const endpointsWith = async (...env: string[]) =>
    JSON.parse(
      await outputOf(['env', ...env, 'node', '-p', PRINT_ENDPOINTS], upload),
    );
  const endpoints = await endpointsWith();

  expect(Object.keys(endpoints)).toEqual(
    expect.arrayContaining([
      ...calls,
      'carrier',
      'eventQueued',
      'scheduledWork',
      'job.rollOverCycles',
    ]),
  );
  for (const [name, endpoint] of Object.entries(endpoints)) {
    const { region, cpu, maxInstances, availableMemoryMb } = endpoint;
    expect(region, name).toEqual([REGION]);
    expect(cpu * maxInstances, name).toBeGreaterThan(0);
    expect(cpu * maxInstances, name).toBeLessThanOrEqual(NEW_PROJECT_CPUS);
    expect(availableMemoryMb, name).toBeGreaterThanOrEqual(512);
    const alone = await endpointsWith(`FUNCTION_TARGET=${name}`);
    expect(alone[name]).toEqual(endpoint);
    expect(Object.keys(alone).map(one => one.split('.')[0])).toEqual(
      Object.keys(alone).map(() => name.split('.')[0]),
    );
  }
});

test("the functions' runtime has half a year of support left", () => {
  // Google deprecates it with Node's own end of life: 24's is 30 April 2028.
  const year = 2016 + Number(engines.node) / 2;
  expect(Date.parse(`${year}-04-30`) - Date.now()).toBeGreaterThan(
    182 * DAY_MS,
  );
});
