import { healthData, timeOf, totalSteps } from './health-data';

const KINDS = {
  SleepSession: 'sleep',
  Steps: 'steps',
  ExerciseSession: 'exercise',
  HeartRateVariabilityRmssd: 'hrv',
};
const SDK_STATUS = { absent: 1, outdated: 2, available: 3 };
const PAGE_SIZE = 1000;
const [AWAKE_IN_BED, PAUSE] = [7, 39];

let initialised = false;
const failure = (code) => Object.assign(new Error(code), { code });
const iso = (text) => new Date(text).toISOString();
const times = ({ start, end }) => ({ startTime: iso(start), endTime: iso(end) });

const RECORD_OF = {
  sleep: (item) => ({
    ...times(item),
    stages: (item.awake ?? []).map((part) => ({ ...times(part), stage: AWAKE_IN_BED })),
  }),
  steps: (item) => ({ ...times(item), count: item.count }),
  exercise: (item) => ({
    ...times(item),
    segments: (item.pauses ?? []).map((part) => ({ ...times(part), segmentType: PAUSE })),
  }),
  hrv: (item) => ({ time: iso(item.start), heartRateVariabilityMillis: item.ms }),
};

function granted() {
  if (!initialised) throw failure('CLIENT_NOT_INITIALIZED');
  return Object.keys(KINDS)
    .filter((recordType) => healthData.allowed.includes(KINDS[recordType]))
    .map((recordType) => ({ accessType: 'read', recordType }));
}

/** Records match by their start, so a night begun before the range is missed. */
function matching(recordType, { startTime, endTime }) {
  const kind = KINDS[recordType];
  if (!granted().some((permission) => permission.recordType === recordType))
    throw failure('PERMISSION_ERROR');
  if (healthData.failing.includes(kind)) throw failure('UNDERLYING_ERROR');
  if (startTime >= endTime) throw failure('ARGUMENT_VALIDATION_ERROR');
  healthData.reads += 1;
  return healthData[kind].filter(
    ({ start }) => timeOf(start) >= timeOf(startTime) && timeOf(start) < timeOf(endTime),
  );
}

/** The native side of react-native-health-connect, as on Android 13. */
export const HealthConnect = {
  getSdkStatus: async () => SDK_STATUS[healthData.availability],
  async initialize() {
    if (healthData.availability !== 'available') throw failure('SERVICE_UNAVAILABLE');
    return (initialised = true);
  },
  async requestPermission(wanted) {
    if (wanted.some(({ accessType }) => accessType !== 'read')) throw new Error('The app must only read.');
    healthData.allowed = wanted
      .map(({ recordType }) => KINDS[recordType])
      .filter((kind) => healthData.answer.includes(kind));
    return granted();
  },
  getGrantedPermissions: async () => granted(),
  async readRecords(recordType, { timeRangeFilter, pageToken }) {
    if (pageToken === '') throw failure('ARGUMENT_VALIDATION_ERROR');
    const all = matching(recordType, timeRangeFilter);
    const from = Number(pageToken ?? 0);
    return {
      records: all.slice(from, from + PAGE_SIZE).map(RECORD_OF[KINDS[recordType]]),
      pageToken: from + PAGE_SIZE < all.length ? String(from + PAGE_SIZE) : '',
    };
  },
  // With no data the total is 0, not null.
  aggregateRecord: async ({ recordType, timeRangeFilter }) => ({
    COUNT_TOTAL: totalSteps(matching(recordType, timeRangeFilter)),
    dataOrigins: [],
  }),
  openHealthConnectSettings: () => void (healthData.opened += 1),
};
