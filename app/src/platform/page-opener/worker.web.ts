import { recordCipher, type SealedRecord } from '@burnout/core/keys';
import { randomBytes } from '../random';

onmessage = ({ data }: MessageEvent<{ journalKey: Uint8Array; records: SealedRecord[] }>) => {
  const cipher = recordCipher(data.journalKey, randomBytes);
  postMessage(data.records.map(({ key, sealed }) => cipher.open(key, sealed)));
};
