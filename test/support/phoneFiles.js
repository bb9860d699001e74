// Real files in Node, behind the part of expo-file-system that track files use. As on a phone,
// creating what exists, deleting what does not, and writing into a missing folder all throw.

import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';

// Point these at temporary folders before use.
export const Paths = { cache: null, document: null };

class Entry {
  constructor(...parts) {
    this.uri = join(...parts.map((part) => part.uri ?? part));
  }

  get name() {
    return basename(this.uri);
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class File extends Entry {
  create({ intermediates } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.uri), { recursive: true });
    fs.writeFileSync(this.uri, '', { flag: 'wx' });
  }

  write(text, { append } = {}) {
    fs.writeFileSync(this.uri, text, { flag: append ? 'a' : 'w' });
  }

  text() {
    return fs.promises.readFile(this.uri, 'utf8');
  }
}

export class Directory extends Entry {
  list() {
    return fs.readdirSync(this.uri).map((name) => new File(this, name));
  }
}

// Gives each test of a file empty folders.
export function withEmptyFolders() {
  let folder;
  beforeEach(() => {
    folder = fs.mkdtempSync(join(tmpdir(), 'andon-files-'));
    Object.assign(Paths, { cache: join(folder, 'cache'), document: join(folder, 'document') });
  });
  afterEach(() => fs.rmSync(folder, { recursive: true }));
}
