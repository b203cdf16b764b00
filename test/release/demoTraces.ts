import { transformSync } from 'esbuild';
import {
  AGENT_EMAIL,
  ALL_PRODUCTS,
  DEMO_PASSWORD,
} from '../../scripts/demo/customers';
import { DEMO_PROJECT } from '../../operator/emulatorEnv';

const TRACES = [
  ...[DEMO_PROJECT, '127.0.0.1', '10.0.2.2', '/emulator/v1'],
  ...[DEMO_PASSWORD, AGENT_EMAIL],
  ...ALL_PRODUCTS.flatMap(({ dni, name, number }) => [dni, name, number]),
  // How the sandbox's cards begin.
  ...['424242424242', '400005665566', '4000000000009', '4000000000000'],
];

/** Whatever a script holds of the demo: its accounts, test cards and emulator addresses. */
export function demoTraces(script: string) {
  // Libraries' comments mention the emulators, and compilers drop comments.
  const { code } = transformSync(script, {
    minifyWhitespace: true,
    legalComments: 'none',
    charset: 'utf8',
  });
  const ungrouped = code.replace(/(?<=\d)[ .-](?=\d)/g, '');
  return TRACES.filter(
    trace => code.includes(trace) || ungrouped.includes(trace),
  );
}
