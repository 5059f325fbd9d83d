import { DocumentDirectoryPath, LibraryDirectoryPath, readdir } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { DeviceStorage } from './types';

/** On iOS the library's documentation has Application Support itself, and its source the app's folder in there. */
async function storageFolders(): Promise<string[]> {
  if (Platform.OS === 'android') return [DocumentDirectoryPath];
  const support = `${LibraryDirectoryPath}/Application Support`;
  return [support, ...(await readdir(support)).map((name) => `${support}/${name}`)];
}

/** The library cannot list its databases, but each has a folder of its name. */
async function names(): Promise<string[]> {
  const within = (folder: string) => readdir(`${folder}/async-storage/databases`).catch(() => []);
  return (await Promise.all((await storageFolders()).map(within))).flat();
}

export const storage: DeviceStorage = {
  // Not the default export, which is the legacy store and whose batches are not atomic.
  open: createAsyncStorage,
  names,
  // A phone does not evict an app's databases.
  keep: () => undefined,
};
