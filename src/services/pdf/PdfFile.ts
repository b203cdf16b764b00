import type { Result } from '@domain/result';

/** A downloaded PDF that only this app can see. */
export interface PdfFile {
  uri: string;
  /** Copies it to Downloads, or lets the customer choose where. */
  save(): Promise<Result<{ inDownloads: boolean }, 'not_saved'>>;
  discard(): void;
}

/** The file is null where the platform takes the download over. */
export type DownloadPdf = (
  url: string,
  name: string,
) => Promise<Result<{ file: PdfFile | null }, 'unreachable'>>;
