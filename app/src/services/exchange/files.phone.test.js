// One contract for both twins. The phone's runs on expo-file-system's own in-memory module.

import { resolveObjectURL, Blob as NodeBlob } from 'node:buffer';
import { URL as NodeURL } from 'node:url';
import { MAX_IMPORT_BYTES } from '@andon/core/exchange/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import * as phoneFiles from './files.native';
import * as webFiles from './files.web';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry.uri));

const phone = {
  files: phoneFiles,
  // Android gives no size for some providers' files.
  assetOf(bytes) {
    const copy = new File(Paths.cache, 'DocumentPicker', 'copy.csv');
    copy.create({ intermediates: true });
    copy.write(bytes);
    return { uri: copy.uri };
  },
  async lastSaved() {
    const file = new File(shareAsync.mock.lastCall[0]);
    return { name: file.name, bytes: await file.bytes() };
  },
};

const click = jest.fn();
const browser = {
  files: webFiles,
  assetOf: (bytes) => ({ uri: 'blob:picked', size: bytes.length, file: new NodeBlob([bytes]) }),
  async lastSaved() {
    const { download, href } = click.mock.contexts.at(-1);
    return { name: download, bytes: await resolveObjectURL(href).arrayBuffer() };
  },
};

function pick({ files, assetOf }, bytes) {
  const assets = [{ name: '売上.csv', ...assetOf(bytes) }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  return files.pickFile();
}

beforeAll(() => {
  jest.useFakeTimers();
  const document = { createElement: () => ({ click }) };
  Object.assign(globalThis, { Blob: NodeBlob, URL: NodeURL, document });
});
afterEach(() => phoneFiles.removeSharedFiles());

describe.each([
  ['phone', phone],
  ['browser', browser],
])('in the %s', (_, twin) => {
  test('a cancelled choice gives null', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await twin.files.pickFile()).toBeNull();
  });

  test('a chosen file can be read twice, and leaves no copy', async () => {
    const file = await pick(twin, Uint8Array.of(0x93, 0xfa, 0));
    expect(file).toMatchObject({ name: '売上.csv', size: 3 });
    await file.readBytes();
    expect([...(await file.readBytes())]).toEqual([0x93, 0xfa, 0]);
    expect(filesIn(Paths.cache)).toEqual([]);
  });

  test('a file over the limit is not read', async () => {
    const file = await pick(twin, new Uint8Array(MAX_IMPORT_BYTES + 1));
    await expect(file.readBytes()).rejects.toMatchObject({ problems: [{ code: 'too_large' }] });
    expect(filesIn(Paths.cache)).toEqual([]);
  });

  test('a saved file keeps its byte order mark, and is gone after sign-out', async () => {
    await twin.files.saveCsv('logbook.csv', 'an earlier, longer export');
    await twin.files.saveCsv('logbook.csv', '\uFEFF営収\r\n');
    const { name, bytes } = await twin.lastSaved();
    expect([name, Buffer.from(bytes).toString()]).toEqual(['logbook.csv', '\uFEFF営収\r\n']);
    await twin.files.removeSharedFiles();
    expect(filesIn(Paths.cache)).toEqual([]);
  });
});
