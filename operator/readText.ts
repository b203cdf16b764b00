import { isAscii } from 'node:buffer';
import { constants, createReadStream } from 'node:fs';
import { access, stat } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { OperatorError } from './OperatorError';

const MOST_WHOLE_FILE_MB = 10;

const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'windows-1252'];

const CAUSES: Record<string, string> = {
  ENOENT: 'does not exist',
  EACCES: 'cannot be read: permission denied',
};

/** The bytes in a file to import, if it can be read. */
export async function sizeOf(path: string, mostMB: number) {
  await access(path, constants.R_OK).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `${path} ${CAUSES[error.code ?? ''] ?? `cannot be read: ${error.code}`}.`,
    );
  });
  const file = await stat(path);
  if (!file.isFile()) {
    throw new OperatorError(`${path} is a folder or a pipe, not a file.`);
  }
  if (file.size > mostMB * 2 ** 20) {
    throw new OperatorError(
      `${path} is over ${mostMB} MB: split it and import each part.`,
    );
  }
  return file.size;
}

/** A file's text, piece by piece. */
export async function* streamText(path: string) {
  const detector = new chardet.UniversalDetector({
    includeEncodings: ENCODINGS,
  });
  // It takes a sample, and the first accent may come long after the start.
  for await (const bytes of createReadStream(path).filter(b => !isAscii(b))) {
    detector.feed(bytes);
  }
  const { encoding } = detector.close();
  if (!encoding) {
    throw new OperatorError(`${path} is not a text file.`);
  }
  const decoder = iconv.getDecoder(encoding);
  for await (const bytes of createReadStream(path)) {
    yield decoder.write(bytes);
  }
  yield decoder.end() ?? '';
}

export async function readText(path: string) {
  await sizeOf(path, MOST_WHOLE_FILE_MB);
  return text(streamText(path));
}
