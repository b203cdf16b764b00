import { rmSync } from 'node:fs';
import { viteConfig } from '../../web/viteConfig';
import { beforeExit } from './programs';
import { releaseProjectFile } from './releaseProject';

// Vite copies the text of its own loader into the page. A static import would
// have tsx rewrite that text, and every `import()` in the app would then throw.
const vite = import('vite');

/** Builds the app into `outDir` and the agent's console into `outDir/console`. */
export async function buildWeb(outDir: string, emulatorPorts?: object) {
  const { build } = await vite;
  const backend = { emulatorPorts, projectFile: releaseProjectFile };
  rmSync(outDir, { recursive: true, force: true });
  await build(viteConfig({ name: 'app', outDir, ...backend }));
  await build(
    viteConfig({ name: 'console', outDir: `${outDir}/console`, ...backend }),
  );
}

/** Builds both for the emulators and serves them, until the script ends. */
export async function serveWeb(
  outDir: string,
  env: { WEB_URL?: string; EMULATOR_PORTS?: string },
) {
  const { preview } = await vite;
  const { hostname, port } = new URL(env.WEB_URL ?? '');
  await buildWeb(outDir, JSON.parse(env.EMULATOR_PORTS ?? ''));
  const server = await preview({
    configFile: false,
    build: { outDir },
    preview: { host: hostname, port: Number(port), strictPort: true },
  });
  beforeExit(() => server.close());
}
