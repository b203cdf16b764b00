import { refuse, succeed } from '@domain/result';
import { MINUTE_MS } from '@domain/time';
import type { DownloadPdf } from './PdfFile';

// Fetched first: following the link would replace the app with any error page.
export const downloadPdf: DownloadPdf = async (url, name) => {
  const blob = await fetch(url)
    .then(response => (response.ok ? response.blob() : null))
    .catch(() => null);
  if (!blob) {
    return refuse('unreachable');
  }
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
  return succeed({ file: null });
};
