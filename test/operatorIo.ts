import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough, type Writable } from 'node:stream';
import { text as textOf } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';

const folder = mkdtempSync(join(tmpdir(), 'operator-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** A file on disk, as an import takes it. */
export function savedFile(name: string, content: string | Uint8Array) {
  const path = join(folder, name);
  writeFileSync(path, content);
  return { path };
}

/** Silences the operator's notes, and gives a function for the lines so far, less those of progress. */
export function captureNotes() {
  const write = jest.spyOn(process.stderr, 'write').mockReturnValue(true);
  write.mockClear();
  return () =>
    write.mock.calls
      .flatMap(([text]) => `${text}`.trim().split('\n'))
      .filter(line => !/^\d+ (of \d+ )?rows /.test(line));
}

/** The rows of the CSV that an export writes. */
export async function rowsWritten(
  write: (output: Writable) => Promise<unknown>,
) {
  const output = new PassThrough();
  const [csv] = await Promise.all([
    textOf(output),
    write(output).finally(() => output.end()),
  ]);
  return parse(csv, { columns: true });
}
