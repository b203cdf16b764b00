import { Command } from 'commander';
import { agents } from '@domain/support/collections';
import { auth } from '../../functions/src/core/admin';
import { PASSWORD, readAll } from '../../test/customers';
import { printResult } from '../output';
import { addAgentCommands } from './commands';

jest.mock('../output');

function operator(...words: string[]) {
  const program = new Command();
  addAgentCommands({ program, imports: program, exports: program });
  return program.parseAsync(words, { from: 'user' });
}

test('grants once however the address is typed, and revokes', async () => {
  await operator('grant-agent', 'ana@carrier.example');
  await operator('grant-agent', ' Ana@Carrier.example ');
  expect(printResult).toHaveBeenLastCalledWith(
    expect.stringContaining('mode=resetPassword'),
  );
  const user = await auth().getUserByEmail('ana@carrier.example');
  expect(user.customClaims).toEqual({ role: 'agent' });
  expect(await readAll(agents())).toHaveLength(1);

  // Changing their own address does not put an agent out of reach.
  await auth().updateUser(user.uid, { email: 'elsewhere@carrier.example' });
  await operator('revoke-agent', 'ANA@carrier.example');
  expect(await readAll(agents())).toEqual([]);
  await expect(auth().getUser(user.uid)).rejects.toThrow();
});

test('never promotes or deletes an account that somebody registered', async () => {
  const email = 'squatted@carrier.example';
  const { uid } = await auth().createUser({ email, password: PASSWORD });
  await expect(operator('grant-agent', email)).rejects.toThrow('not promoted');
  await expect(operator('revoke-agent', email)).rejects.toThrow('not an agent');
  expect((await auth().getUser(uid)).customClaims).toBeUndefined();
});

test('refuses what is not an address', () =>
  expect(operator('grant-agent', 'ana')).rejects.toThrow('not an email'));
