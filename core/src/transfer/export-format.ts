import CRC32 from 'crc-32';

export const EXPORT_FORMAT = 'burnout-tracker-export';
export const EXPORT_VERSION = 2;
/** The oldest format version whose reader can read this export. New tables and fields do not raise it. */
export const READABLE_FROM = 2;
export const MANIFEST_FILE = 'manifest.json';
export const PROFILE_FILE = 'profile.json';

/** The manifest holds each JSON file's own checksum, because fflate does not check those of a ZIP. */
export const checksumOf = (bytes: Uint8Array) => CRC32.buf(bytes) >>> 0;
