import { CachesDirectoryPath, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import { AppState, Platform } from 'react-native';
import Share from 'react-native-share';

// In the cache, which is private, is never backed up, and is where react-native-share may read on Android.
const OUTBOX = `${CachesDirectoryPath}/outbox`;
export const READING_MS = 120_000;
let made = 0;

async function remove(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

/** Run at launch, for a file that was being shared when the app was closed. It tries again next time. */
export function emptyOutbox(): void {
  remove(OUTBOX).catch(() => undefined);
}

/** Android answers as soon as an app is chosen, before that app has read the file. */
function removeOnceRead(folder: string): void {
  const removeNow = () => void remove(folder).catch(() => undefined);
  setTimeout(() => {
    if (AppState.currentState === 'active') return removeNow();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      removeNow();
    });
  }, READING_MS);
}

/** Has `write` make a file in a new folder, opens the share sheet on it, and removes the folder. */
export async function shareFile(
  name: string,
  type: string,
  write: (path: string, folder: string) => Promise<void>,
): Promise<boolean> {
  const folder = `${OUTBOX}/${Date.now()}-${made++}`;
  let shared = false;
  try {
    await mkdir(folder);
    await write(`${folder}/${name}`, folder);
    shared = (await Share.open({ url: `file://${folder}/${name}`, type, failOnCancel: false })).success;
    return shared;
  } finally {
    if (shared && Platform.OS === 'android') removeOnceRead(folder);
    else await remove(folder);
  }
}
