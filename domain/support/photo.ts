import { refuse, succeed } from '../result';
import { supportPolicy } from './policy';

export const PHOTO_REASONS = ['photo_too_large', 'invalid_photo'] as const;

const BYTES_PER_BASE64_DIGIT = 3 / 4;

// Each format's first bytes, in base64. Android's picker names the type that a
// file had before it was scaled, and a caller may claim any.
const FORMATS = [
  { type: 'image/jpeg', start: '/9j/' },
  { type: 'image/png', start: 'iVBORw0KGg' },
];

/** The address that shows a photo. It can hold only pixels: no script, and no other host. */
export function checkPhoto(base64: string) {
  const sizeKB = (base64.length * BYTES_PER_BASE64_DIGIT) / 1024;
  if (sizeKB > supportPolicy.photo.largestKB) {
    return refuse('photo_too_large');
  }
  const format = FORMATS.find(({ start }) => base64.startsWith(start));
  return format && !/[^A-Za-z0-9+/=]/.test(base64)
    ? succeed({ uri: `data:${format.type};base64,${base64}` })
    : refuse('invalid_photo');
}
