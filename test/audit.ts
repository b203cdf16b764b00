import { audit } from '../functions/src/audit/audit';

/** All that `audit` names in this test file's project. */
export async function differences() {
  const found: string[] = [];
  await audit(some => found.push(...some));
  return found;
}
