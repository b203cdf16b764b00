import { refuse, succeed } from '@domain/result';
import { supportPolicy } from '@domain/support/policy';
import type { PhotoPicker } from './PhotoPicker';

const chooseFile = () =>
  new Promise<File | undefined>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

async function scaleDown(file: File) {
  const { longestSidePx, quality } = supportPolicy.photo;
  const image = await createImageBitmap(file);
  const scale =
    longestSidePx / Math.max(image.width, image.height, longestSidePx);
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  const brush = canvas.getContext('2d')!;
  // JPEG would turn what is transparent black.
  brush.fillStyle = 'white';
  brush.fillRect(0, 0, canvas.width, canvas.height);
  brush.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', quality).replace(/^[^,]*,/, '');
}

/** The picker library's own browser build does not scale. A phone's browser offers its camera in the file chooser. */
export const devicePhotos: PhotoPicker = {
  sources: ['library'],
  async pick() {
    const file = await chooseFile();
    try {
      return succeed({ base64: file ? await scaleDown(file) : null });
    } catch {
      return refuse('invalid_photo');
    }
  },
};
