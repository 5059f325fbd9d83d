export const EXPORT_FORMAT = 'burnout-tracker-export';
export const EXPORT_VERSION = 1;
export const MANIFEST_FILE = 'manifest.json';
export const PROFILE_FILE = 'profile.json';
