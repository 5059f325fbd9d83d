import * as v from 'valibot';
import { secrets } from '../../platform/secrets';

const VERSION = 1;
const stored = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.literal(VERSION),
    userId: v.string(),
    journalId: v.string(),
    key: v.array(v.number()),
  }),
);

/** The journal key that this device keeps. It names its owner, so it can never be taken for another person's. */
export interface HeldKey {
  userId: string;
  journalId: string;
  key: Uint8Array;
}

/** An entry that the keychain cannot decrypt is as good as none: signing in again replaces it. */
export async function readHeldKey(): Promise<HeldKey | null> {
  const held = v.safeParse(stored, await secrets.journalKey.read().catch(() => null));
  return held.success ? { ...held.output, key: Uint8Array.from(held.output.key) } : null;
}

export function writeHeldKey({ userId, journalId, key }: HeldKey): Promise<void> {
  return secrets.journalKey.write(JSON.stringify({ version: VERSION, userId, journalId, key: [...key] }));
}
