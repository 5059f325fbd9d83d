import { calendarDay, HEALTH_KINDS, subtract, type SleepSample, type Span } from '@burnout/core/health';
import { Linking } from 'react-native';
import {
  aggregateRecord,
  ExerciseSegmentType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';
import type { HealthStore } from './types';

const RECORD_TYPES = {
  sleep: 'SleepSession',
  steps: 'Steps',
  exercise: 'ExerciseSession',
  hrv: 'HeartRateVariabilityRmssd',
} as const;

/** Health Connect has this stage, and the library's constants do not. */
const AWAKE_IN_BED = 7;
const AWAKE_STAGES: number[] = [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED];
const STORE_PAGE = 'market://details?id=com.google.android.apps.healthdata';

function filterOf({ start, end }: Span) {
  const [startTime, endTime] = [new Date(start).toISOString(), new Date(end).toISOString()];
  return { operator: 'between', startTime, endTime } as const;
}

function spanOf(record: { startTime: string; endTime: string }): Span {
  return { start: Date.parse(record.startTime), end: Date.parse(record.endTime) };
}

async function readAll<T extends RecordType>(type: T, span: Span): Promise<RecordResult<T>[]> {
  const records: RecordResult<T>[] = [];
  let pageToken: string | undefined;
  // The last token is null, or "" up to Android 13.
  do {
    const page = await readRecords(type, {
      timeRangeFilter: filterOf(span),
      ...(pageToken && { pageToken }),
    });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

function samplesOf(session: RecordResult<'SleepSession'>): SleepSample[] {
  const stages = (session.stages ?? []).filter(({ stage }) => stage !== SleepStageType.UNKNOWN);
  return [
    { ...spanOf(session), state: 'session' },
    ...stages.map((part): SleepSample => ({
      ...spanOf(part),
      state: AWAKE_STAGES.includes(part.stage) ? 'awake' : 'asleep',
    })),
  ];
}

export const healthConnect: HealthStore = {
  name: 'Health Connect',
  accessPath: 'in Health Connect, under App permissions',

  async availability() {
    const status = await getSdkStatus();
    if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) return 'outdated';
    return status === SdkAvailabilityStatus.SDK_AVAILABLE ? 'available' : 'absent';
  },

  async requestAccess() {
    await initialize();
    await requestPermission(
      HEALTH_KINDS.map((kind) => ({ accessType: 'read', recordType: RECORD_TYPES[kind] })),
    );
  },

  async allowedKinds() {
    await initialize();
    const granted = await getGrantedPermissions();
    return HEALTH_KINDS.filter((kind) =>
      granted.some(
        ({ accessType, recordType }) => accessType === 'read' && recordType === RECORD_TYPES[kind],
      ),
    );
  },

  read: {
    sleep: async (span) => (await readAll('SleepSession', span)).flatMap(samplesOf),

    steps: (_span, dates) =>
      Promise.all(
        dates.map(async (localDate) => {
          const timeRangeFilter = filterOf(calendarDay(localDate));
          const total = await aggregateRecord({ recordType: 'Steps', timeRangeFilter });
          return { localDate, count: total.COUNT_TOTAL };
        }),
      ),

    exercise: async (span) =>
      (await readAll('ExerciseSession', span)).flatMap((session) => {
        const pauses = (session.segments ?? []).filter(
          (part) => part.segmentType === ExerciseSegmentType.PAUSE,
        );
        return subtract([spanOf(session)], pauses.map(spanOf));
      }),

    hrv: async (span) => ({
      method: 'rmssd',
      samples: (await readAll('HeartRateVariabilityRmssd', span)).map((record) => ({
        time: Date.parse(record.time),
        ms: record.heartRateVariabilityMillis,
      })),
    }),
  },

  async open() {
    if ((await this.availability()) === 'available') openHealthConnectSettings();
    else await Linking.openURL(STORE_PAGE);
  },
};
