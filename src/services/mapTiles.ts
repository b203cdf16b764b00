import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { bundledTiles, tileName } from '@domain/places/tiles';

const ANY_TILE = { z: '{z}', x: '{x}', y: '{y}' };

/** The map reads only files, and on Android the tiles are packed in the APK. */
async function unpackTiles(scheme: string) {
  const { fs } = BlobUtil;
  // A tile that cannot be copied, as on a full phone, leaves a blank under the pins.
  await Promise.allSettled(
    bundledTiles()
      .map(tile => `${tileName(scheme, tile)}.png`)
      .map(file =>
        fs.cp(fs.asset(`tiles/${file}`), `${fs.dirs.CacheDir}/${file}`),
      ),
  );
  return fs.dirs.CacheDir;
}

// Once a launch, which also mends a cleared cache and follows an update.
const unpacked: Record<string, Promise<string>> = {};

/** The address of the bundled tiles, as react-native-maps wants it. */
export async function tileTemplate(scheme: string) {
  const folder =
    Platform.OS === 'android'
      ? await (unpacked[scheme] ??= unpackTiles(scheme))
      : `${BlobUtil.fs.dirs.MainBundleDir}/tiles`;
  return `file://${encodeURI(folder)}/${tileName(scheme, ANY_TILE)}.png`;
}
