import { readFile, stat } from 'node:fs/promises';
import { OperatorError } from './OperatorError';

const MOST_FILE_MB = 100;

const CAUSES: Record<string, string> = {
  ENOENT: 'does not exist',
  EISDIR: 'is a folder, not a file',
  EACCES: 'cannot be read: permission denied',
  ERR_ENCODING_INVALID_ENCODED_DATA:
    'is not UTF-8 text: save it as UTF-8 (in Excel, "CSV UTF-8") and try again',
};

/** The text of a file to import. */
export async function readText(path: string): Promise<string> {
  try {
    if ((await stat(path)).size > MOST_FILE_MB * 2 ** 20) {
      throw new OperatorError(
        `${path} is over ${MOST_FILE_MB} MB: split it and import each part.`,
      );
    }
    return new TextDecoder('utf-8', { fatal: true }).decode(
      await readFile(path),
    );
  } catch (error) {
    const cause = CAUSES[(error as NodeJS.ErrnoException).code ?? ''];
    throw cause ? new OperatorError(`${path} ${cause}.`) : error;
  }
}
