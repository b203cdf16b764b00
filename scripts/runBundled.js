// `node scripts/runBundled.js ENTRY …` runs a TypeScript program as one bundle. Under tsx, which
// renames each closure as it is made and reads each import through a getter, an import takes a sixth longer.
const { compileFunction } = require('node:vm');
const esbuild = require('esbuild');

const [entry] = process.argv.splice(2, 1);

esbuild
  .build({
    entryPoints: [entry],
    bundle: true,
    platform: 'node',
    format: 'iife',
    packages: 'external',
    supported: { 'dynamic-import': false },
    write: false,
  })
  .then(async ({ outputFiles: [{ text }] }) => {
    await esbuild.stop();
    compileFunction(text, ['require'], { filename: entry })(require);
  });
