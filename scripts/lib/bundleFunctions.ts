import { context } from 'esbuild';
import manifest from '../../functions/package.json';

/** Bundles the functions with `domain/` inlined, leaving out what their package.json installs. */
export async function bundleFunctions(
  folder: string,
  entry = 'functions/src/index.ts',
) {
  const bundler = await context({
    entryPoints: [entry],
    outfile: `${folder}/${manifest.main}`,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  });
  await bundler.rebuild();
  return bundler;
}
