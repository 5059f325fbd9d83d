// For a browser whose clock cannot be faked: a zone where it is now about 19:00, and the date there.
const HOURS_EAST = ((19 - new Date().getUTCHours() + 36) % 24) - 12;
export const EVENING_ZONE = `Etc/GMT${HOURS_EAST > 0 ? '-' : '+'}${Math.abs(HOURS_EAST)}`;
export const EVENING_DATE = new Date(Date.now() + HOURS_EAST * 3_600_000).toISOString().slice(0, 10);
