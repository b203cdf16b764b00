import { resolve } from 'node:path';
import type { InlineConfig } from 'vite';

export interface WebTarget {
  name: 'app' | 'console';
  outDir: string;
  /** Given for the demo and for tests; without it, the build is a release. */
  emulatorPorts?: object;
  /** Takes the place of src/config/project.json. */
  projectFile: string;
}

/** Builds the phone's screens for a browser, through react-native-web. */
export const viteConfig = ({
  name,
  outDir,
  emulatorPorts,
  projectFile,
}: WebTarget): InlineConfig => ({
  configFile: false,
  logLevel: 'warn',
  root: resolve(name === 'app' ? 'web' : 'console'),
  base: name === 'app' ? '/' : '/console/',
  define: {
    global: 'globalThis',
    __DEV__: String(Boolean(emulatorPorts)),
    'process.env.APP_NAME': JSON.stringify(name),
    'process.env.EMULATOR_PORTS': JSON.stringify(
      JSON.stringify(emulatorPorts ?? null),
    ),
  },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: [
      { find: 'react-native', replacement: 'react-native-web' },
      { find: '@domain', replacement: resolve('domain') },
      { find: /.*\/project\.json$/, replacement: projectFile },
    ],
    extensions: ['.web', ''].flatMap(platform =>
      ['.tsx', '.ts', '.mjs', '.js', '.json'].map(type => platform + type),
    ),
  },
  build: {
    outDir: resolve(outDir),
    emptyOutDir: false,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      // The toast library ships JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      onLog: (level, log, report) =>
        log.message.includes('node_modules') || report(level, log),
    },
  },
});
