import { randomUUID } from 'node:crypto';
import {
  closeSync,
  openSync,
  readSync,
  unlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';

const MOST_HELD_ITEMS = 40_000;

interface Part {
  held: string[];
  written: { position: number; bytes: number }[];
}

/** It holds personal data, so it has no name: it is gone however the process ends. */
function openScratchFile() {
  const path = join(tmpdir(), randomUUID());
  const file = openSync(path, 'wx+', 0o600);
  unlinkSync(path);
  return file;
}

/** Deals items into parts by key, on disk once they are many, and gives them back a part at a time. */
export class Spool<T> {
  private readonly all: Part[];
  private file?: number;
  private fileBytes = 0;
  count = 0;

  constructor(parts: number) {
    this.all = Array.from({ length: parts }, () => ({ held: [], written: [] }));
  }

  add(key: string, item: T) {
    this.all[crc32(key) % this.all.length]?.held.push(JSON.stringify(item));
    if (++this.count % MOST_HELD_ITEMS === 0) {
      this.writeHeld();
    }
  }

  /** Each part's items, in the order in which they were added. */
  *parts() {
    for (const part of this.all) {
      yield this.read(part);
    }
  }

  close() {
    if (this.file !== undefined) {
      closeSync(this.file);
    }
  }

  private writeHeld() {
    this.file ??= openScratchFile();
    for (const { held, written } of this.all.filter(part => part.held.length)) {
      const list = Buffer.from(`[${held.splice(0)}]`);
      writeFileSync(this.file, list);
      written.push({ position: this.fileBytes, bytes: list.length });
      this.fileBytes += list.length;
    }
  }

  private *read({ held, written }: Part): Generator<T> {
    for (const { position, bytes } of written) {
      const list = Buffer.allocUnsafe(bytes);
      readSync(this.file!, list, 0, bytes, position);
      yield* JSON.parse(`${list}`);
    }
    yield* JSON.parse(`[${held}]`);
  }
}
