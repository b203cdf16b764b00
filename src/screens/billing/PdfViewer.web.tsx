/** A browser shows its own downloads. */
export const PdfViewer = () => null;
