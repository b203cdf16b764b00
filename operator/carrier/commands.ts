import { listSettings, parseSetting } from '@domain/carrier/settingKeys';
import {
  readSettings,
  saveSetting,
} from '../../functions/src/carrier/carrierSettings';
import type { AddCommands } from '../AddCommands';
import { OperatorError } from '../OperatorError';
import { printResult } from '../output';

async function showSettings() {
  const settings = listSettings(await readSettings());
  printResult(Object.fromEntries(settings.map(s => [s.key, s.value])));
}

async function setSetting(typedKey: string, typedValue: string) {
  const settings = listSettings();
  const setting = settings.find(
    ({ key }) => key.toLowerCase() === typedKey.trim().toLowerCase(),
  );
  if (!setting) {
    const keys = settings.map(({ key }) => key).join(', ');
    throw new OperatorError(`${typedKey} is not one of ${keys}.`);
  }
  const parsed = parseSetting(setting, typedValue);
  if (!parsed.ok) {
    throw new OperatorError(`${setting.key} takes ${parsed.reason}.`);
  }
  await saveSetting(setting.key, parsed.value);
  printResult(`${setting.key} is ${parsed.value}, in effect within a minute.`);
}

export const addCarrierCommands: AddCommands = ({ program }) => {
  const settings = program
    .command('settings')
    .description("the carrier's switches and limits");
  settings
    .command('show')
    .description('print every key with its value')
    .action(showSettings);
  settings
    .command('set <key> <value>')
    .description('change one, with no deploy')
    .action(setSetting);
};
