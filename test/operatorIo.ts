import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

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
