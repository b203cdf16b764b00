import { PermissionsAndroid, Platform, Share } from 'react-native';
import type BlobUtil from 'react-native-blob-util';
import { refuse, succeed } from '@domain/result';
import type { DownloadPdf } from './PdfFile';

const FIRST_ANDROID_WITH_MEDIA_STORE = 29;

const blobUtil = (): typeof BlobUtil =>
  require('react-native-blob-util').default;

async function save(path: string, name: string) {
  if (Platform.OS !== 'android') {
    // The library's own menu opens under the viewer's Modal, and so never shows.
    await Share.share({ url: `file://${path}` });
    return succeed({ inDownloads: false });
  }
  if (Platform.Version < FIRST_ANDROID_WITH_MEDIA_STORE) {
    const answer = await PermissionsAndroid.request(
      'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    if (answer !== 'granted') {
      return refuse('not_saved');
    }
  }
  await blobUtil().MediaCollection.copyToMediaStore(
    { name, parentFolder: '', mimeType: 'application/pdf' },
    'Download',
    path,
  );
  return succeed({ inDownloads: true });
}

export const downloadPdf: DownloadPdf = async (url, name) => {
  const { fs, config } = blobUtil();
  const folder = `${fs.dirs.CacheDir}/pdf`;
  const path = `${folder}/${name}`;
  // The whole folder, so that a file left by a crash goes too.
  const discard = () => fs.unlink(folder).catch(() => {});

  const status = await config({ path })
    .fetch('GET', url)
    .then(
      response => response.info().status,
      () => null,
    );
  if (status !== 200) {
    await discard();
    return refuse('unreachable');
  }
  return succeed({
    file: {
      uri: `file://${path}`,
      save: () => save(path, name).catch(() => refuse('not_saved')),
      discard,
    },
  });
};
