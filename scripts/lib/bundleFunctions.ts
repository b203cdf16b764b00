import { rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { build, context, type BuildOptions } from 'esbuild';
import manifest from '../../functions/package.json';
import { beforeExit } from './programs';

const ENTRY = 'functions/src/index.ts';

/** A bundle has `domain/` inlined, and leaves out what the functions' package.json installs. */
const bundleOf = (contents: string, outfile: string) =>
  ({
    stdin: { contents, resolveDir: '.' },
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  }) satisfies BuildOptions;

async function exportsOf(bundle: BuildOptions) {
  const { metafile } = await build({
    ...bundle,
    format: 'esm',
    metafile: true,
    write: false,
  });
  return Object.values(metafile.outputs).flatMap(output => output.exports);
}

/**
 * Writes a bundle for each function, so that none starts slower for the others'
 * code. An instance has NAME or GROUP.NAME in FUNCTION_TARGET; a deploy has neither.
 */
export async function bundleFunctions(folder: string, entry = ENTRY) {
  const main = `${folder}/${manifest.main}`;
  const lib = dirname(main);
  const all = bundleOf(`export * from './${entry}'`, `${lib}/all.js`);
  const each = (await exportsOf(all)).map(name =>
    bundleOf(`export { ${name} } from './${entry}'`, `${lib}/${name}.js`),
  );
  rmSync(lib, { recursive: true, force: true });
  await Promise.all([all, ...each].map(bundle => build(bundle)));
  writeFileSync(
    main,
    "module.exports = require(`./${process.env.FUNCTION_TARGET?.split('.')[0] || 'all'}.js`);\n",
  );
}

/** Bundles the functions for the emulator, and again at each edit until the script ends. */
export async function watchFunctions(folder: string, entry = ENTRY) {
  const bundler = await context(
    bundleOf(
      `const { inOnePool } = require('./scripts/lib/functionsPool');
      module.exports = inOnePool(require('./${entry}'));`,
      `${folder}/${manifest.main}`,
    ),
  );
  // Left watching, esbuild's process would outlive the script and hold its output open.
  beforeExit(() => bundler.dispose());
  await bundler.rebuild();
  await bundler.watch();
}
