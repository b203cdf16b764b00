import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { refuse, succeed } from '@domain/result';
import { supportPolicy } from '@domain/support/policy';
import type { PhotoPicker } from './PhotoPicker';

export const devicePhotos: PhotoPicker = {
  sources: ['camera', 'library'],
  async pick(source) {
    const { longestSidePx, quality } = supportPolicy.photo;
    const launch = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, assets } = await launch({
      mediaType: 'photo',
      maxWidth: longestSidePx,
      maxHeight: longestSidePx,
      quality,
      includeBase64: true,
      // Turns HEIC, which agents' browsers cannot show, into JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode === 'permission' || errorCode === 'camera_unavailable') {
      return refuse('photo_unavailable');
    }
    const base64 = assets?.[0]?.base64 ?? null;
    return base64 || didCancel ? succeed({ base64 }) : refuse('invalid_photo');
  },
};
