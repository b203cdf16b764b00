import type * as native from './shareSheet';

/** Browsers with no share sheet, as on most desktops, start a text message. */
export const shareMessage: typeof native.shareMessage = async ({
  text,
  to,
}) => {
  if (navigator.share) {
    // Closing the sheet is reported as an error.
    await navigator.share({ text }).catch(() => {});
  } else {
    window.open(`sms:${to}?body=${encodeURIComponent(text)}`, '_self');
  }
};
