import { unzipSync, zipSync } from 'fflate';
import { posix } from 'node:path';
import { Platform } from 'react-native';
import { storage } from './storage';

const CACHE = '/cache';

/** The app's own storage, and what the person does in the share sheet and the file picker. */
export const phoneFiles = {
  /** By path. A folder holds null. */
  stored: new Map<string, Buffer | null>(),
  /** Other apps' files, by Android content address. */
  provided: new Map<string, Buffer>(),
  /** What the share sheet was opened on: its `content` then, and `read` for the receiving app reading it. */
  shared: [],
  sharing: 'accept' as 'accept' | 'dismiss',
  /** `{ name, content }`, or null to back out of the picker. */
  toPick: null,
  diskFull: false,
  /** Every file that the app has left on the phone. */
  left: () => [...phoneFiles.stored].filter(([, content]) => content).map(([path]) => path),
  reset() {
    Object.assign(this, { shared: [], sharing: 'accept', toPick: null, diskFull: false });
    this.stored = new Map([CACHE, '/tmp', '/tmp/Inbox'].map((folder) => [folder, null]));
    this.provided = new Map();
  },
};

const refusal = (code, about) => Object.assign(new Error(`${code}: ${about}`), { code });
const inside = (folder) => [...phoneFiles.stored.keys()].filter((path) => path.startsWith(`${folder}/`));

function read(path) {
  const content = phoneFiles.stored.get(path) ?? phoneFiles.provided.get(path);
  if (!content) throw refusal('ENOENT', path);
  return content;
}

function write(path, content) {
  if (!phoneFiles.stored.has(posix.dirname(path))) throw refusal('ENOENT', path);
  if (phoneFiles.diskFull && phoneFiles.left().length > 0) throw refusal('ENOSPC', path);
  phoneFiles.stored.set(path, Buffer.from(content));
}

/** Each of async-storage's databases has a folder. */
function databaseFolders() {
  const root = Platform.OS === 'android' ? '/files' : '/Library/Application Support/app.burnouttracker';
  return [...storage.databases.keys()].map((name) => `${root}/async-storage/databases/${name}`);
}

const emitter = { addListener() {}, removeListeners() {} };

const ReactNativeFs = {
  ...emitter,
  getConstants: () => ({
    CachesDirectoryPath: CACHE,
    DocumentDirectoryPath: '/files',
    LibraryDirectoryPath: '/Library',
  }),
  async readDir(folder) {
    const paths = databaseFolders().filter((path) => path.startsWith(`${folder}/`));
    if (paths.length === 0) throw refusal('ENOENT', folder);
    const names = new Set(paths.map((path) => posix.relative(folder, path).split('/')[0]));
    return [...names].map((name) => ({ name, path: `${folder}/${name}` }));
  },
  exists: async (path) => phoneFiles.stored.has(path),
  readFile: async (path) => read(path).toString('base64'),
  writeFile: async (path, base64) => write(path, Buffer.from(base64, 'base64')),
  async mkdir(path) {
    for (let folder = path; folder !== '/'; folder = posix.dirname(folder))
      phoneFiles.stored.set(folder, null);
  },
  async moveFile(from, to) {
    write(to, read(from));
    phoneFiles.stored.delete(from);
  },
  async unlink(path) {
    if (!phoneFiles.stored.has(path)) throw refusal('ENOENT', path);
    for (const gone of [path, ...inside(path)]) phoneFiles.stored.delete(gone);
  },
};

const RNZipArchive = {
  ...emitter,
  /** Packs a folder's contents without the folder. Android adds them to a ZIP that is already there. */
  async zipFolder(folder, target) {
    const earlier = Platform.OS === 'android' && phoneFiles.stored.get(target);
    const entries = inside(folder).map((path) => [posix.relative(folder, path), read(path)]);
    write(target, zipSync({ ...(earlier && unzipSync(earlier)), ...Object.fromEntries(entries) }));
    return target;
  },
};

const RNShare = {
  getConstants: () => ({}),
  isBase64File: async (url) => url.startsWith('data:'),
  /** iOS answers once the other app has the file. Android answers once it is chosen, and it reads later. */
  async open({ url, urls = [url], type }) {
    const path = urls[0].replace('file://', '');
    if (Platform.OS === 'android' && !path.startsWith(`${CACHE}/`))
      throw refusal('EUNSPECIFIED', 'no configured root');
    const content = read(path);
    phoneFiles.shared.push({
      name: posix.basename(path),
      type,
      content,
      read: () => (Platform.OS === 'ios' ? content : read(path)),
    });
    return { success: phoneFiles.sharing === 'accept', message: '' };
  },
};

const RNDocumentPicker = {
  /** iOS copies the file into the app's inbox. Android lends the original. */
  async pick() {
    if (!phoneFiles.toPick) throw refusal('OPERATION_CANCELED', 'user canceled the document picker');
    const { name, content, size = Buffer.byteLength(content) } = phoneFiles.toPick;
    const encoded = encodeURIComponent(name);
    const uri =
      Platform.OS === 'ios' ? `file:///tmp/Inbox/${encoded}` : `content://downloads/primary%3A${encoded}`;
    if (Platform.OS === 'ios') write(`/tmp/Inbox/${name}`, content);
    else phoneFiles.provided.set(uri, Buffer.from(content));
    return [{ uri, name, size, type: 'application/octet-stream', convertibleToMimeTypes: null }];
  },
};

const HtmlToPdf = {
  /** The "PDF" is the page itself. */
  async convert(options) {
    const android = Platform.OS === 'android';
    const filePath = android ? `${CACHE}/${options.fileName}8231.pdf` : `/tmp/${options.fileName}.pdf`;
    write(filePath, options.html);
    return { filePath, numberOfPages: 1 };
  },
};

export const fileModules = { ReactNativeFs, RNZipArchive, RNShare, RNDocumentPicker, HtmlToPdf };
