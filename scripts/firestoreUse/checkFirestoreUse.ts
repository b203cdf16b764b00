import { readFileSync } from 'node:fs';
import declared from '../../firestore.indexes.json';
import { SetupError } from '../lib/programs';
import { missingIndexes, type IndexUsage } from './missingIndexes';
import { untestedRules, type RuleCoverage } from './untestedRules';

/**
 * Asks the emulator what the tests did in each project that the file lists. It
 * runs any query without an index, where a real project would refuse it.
 */
export async function checkFirestoreUse(host: string, projectsFile: string) {
  const projects = readFileSync(projectsFile, 'utf8').trim().split('\n');
  const reports = <Report>(name: string) =>
    Promise.all(
      projects.map(async project => {
        const response = await fetch(
          `http://${host}/emulator/v1/projects/${project}:${name}?database=projects/${project}/databases/(default)`,
        );
        if (!response.ok) {
          throw new Error(`${name} of ${project}: ${await response.text()}`);
        }
        return (await response.json()) as Report;
      }),
    );

  const faults = [
    ...missingIndexes(await reports<IndexUsage>('indexUsage'), declared),
    ...untestedRules(await reports<RuleCoverage>('ruleCoverage')),
  ];
  if (faults.length > 0) {
    throw new SetupError(faults.join('\n'));
  }
  console.log('Every query has its index, and every rule ran.');
}
