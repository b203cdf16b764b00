import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { runInNewContext } from 'node:vm';
import { name } from '../../app.json';
import { standInPhone } from './standInPhone';

/** The files of a bundle by module id. The source map lists them in that order, from the entry. */
function filesOf(bundle: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  return sources.slice(sources.indexOf(resolve('index.js')));
}

/** Starts a phone's release bundle on Node, and notes what it evaluates and draws. */
export function startBundle(bundle: string, stored: Record<string, object>) {
  const { globals, ...phone } = standInPhone(stored);
  const files = filesOf(bundle);
  const evaluatedPackages = new Set<string | undefined>();

  // Metro's runtime sets `__d`, and every module is then declared through it.
  let define;
  Object.defineProperty(globals, '__d', {
    set: metroDefine => (define = metroDefine),
    get: () => (factory, id, dependencies) =>
      define(
        (...args) => {
          evaluatedPackages.add(
            files[id].match(/.*node_modules\/((@[^/]+\/)?[^/]+)/)?.[1],
          );
          factory(...args);
        },
        id,
        dependencies,
      ),
  });

  runInNewContext(readFileSync(bundle, 'utf8'), globals, bundle);
  globals.RN$AppRegistry.runApplication(name, { rootTag: 1, fabric: true });
  return { ...phone, evaluatedPackages };
}
