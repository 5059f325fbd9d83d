export { journalIdOf, KEY_BYTES, type RandomBytes } from './derive';
export { Keyring, newJournal, NO_KEYS, type KeysChange, type KeysItem } from './keyring';
export {
  normaliseEmail,
  passwordKeysOf,
  type Argon2id,
  type Argon2idInput,
  type PasswordKeys,
} from './password';
export { recordCipher, type RecordCipher, type SealedRecord } from './record-cipher';
export { formatRecoveryKey, newRecoveryKey, parseRecoveryKey } from './recovery-key';
export { oldPasswordMacOf, rowsCheck, rowsMacOf } from './upgrade-macs';
export { byJournal, byPassword, byRecoveryKey, type Opener, type Recovery } from './wrappings';
