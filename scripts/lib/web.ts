import { existsSync, rmSync } from 'node:fs';
import { build, preview } from 'vite';
import { viteConfig } from '../../web/viteConfig';
import { beforeExit } from './programs';

/** Builds the app into `outDir` and the agent's console into `outDir/console`. */
export async function buildWeb(outDir: string, emulatorPorts?: object) {
  rmSync(outDir, { recursive: true, force: true });
  await build(viteConfig({ name: 'app', outDir, emulatorPorts }));
  if (existsSync('console/index.html')) {
    await build(
      viteConfig({
        name: 'console',
        outDir: `${outDir}/console`,
        emulatorPorts,
      }),
    );
  }
}

/** Builds both for the emulators and serves them, until the script ends. */
export async function serveWeb(
  outDir: string,
  env: { WEB_URL?: string; EMULATOR_PORTS?: string },
) {
  const { hostname, port } = new URL(env.WEB_URL ?? '');
  await buildWeb(outDir, JSON.parse(env.EMULATOR_PORTS ?? ''));
  const server = await preview({
    ...viteConfig({ name: 'app', outDir }),
    preview: { host: hostname, port: Number(port), strictPort: true },
  });
  beforeExit(() => server.close());
}
