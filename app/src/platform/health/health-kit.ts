import {
  calendarDay,
  DAYS_READ_AT_LINKING,
  HEALTH_KINDS,
  type SleepSample,
  type Span,
} from '@burnout/core/health';
import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  queryCategorySamples,
  queryQuantitySamples,
  queryStatisticsForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import type { HealthStore } from './types';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const STEPS = 'HKQuantityTypeIdentifierStepCount';
const HRV = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const ACCESS = { toRead: [SLEEP, STEPS, 'HKWorkoutTypeIdentifier', HRV] } as const;
/** Every other value is a stage of sleep. */
const STATES: Record<number, SleepSample['state']> = {
  [CategoryValueSleepAnalysis.inBed]: 'inBed',
  [CategoryValueSleepAnalysis.awake]: 'awake',
};

/** Without a strict start, a sample that crosses midnight matches on both of its days. */
function filterOf({ start, end }: Span) {
  return { date: { startDate: new Date(start), endDate: new Date(end), strictStartDate: true } };
}

/** A limit of 0 asks for every sample. */
const query = (span: Span, limit = 0) => ({ filter: filterOf(span), limit });

export const healthKit: HealthStore = {
  name: 'Apple Health',
  accessPath: 'in the Health app: tap your picture, then Apps, then Burnout Tracker',

  availability: async () => ((await isHealthDataAvailableAsync()) ? 'available' : 'absent'),

  async requestAccess() {
    await requestAuthorization(ACCESS);
  },

  /** HealthKit never says whether reading is allowed, so a kind counts when it shows any recent data. */
  async allowedKinds() {
    // A query before the first request can crash the app.
    const asked = await getRequestStatusForAuthorization(ACCESS);
    if (asked === AuthorizationRequestStatus.shouldRequest) return [];
    const now = Date.now();
    const any = query({ start: now - DAYS_READ_AT_LINKING * 86_400_000, end: now }, 1);
    const found = {
      sleep: await queryCategorySamples(SLEEP, any),
      steps: await queryQuantitySamples(STEPS, { ...any, unit: 'count' }),
      exercise: await queryWorkoutSamples(any),
      hrv: await queryQuantitySamples(HRV, { ...any, unit: 'ms' }),
    };
    return HEALTH_KINDS.filter((kind) => found[kind].length > 0);
  },

  read: {
    sleep: async (span) =>
      (await queryCategorySamples(SLEEP, query(span))).map(({ startDate, endDate, value }) => ({
        start: startDate.getTime(),
        end: endDate.getTime(),
        state: STATES[value] ?? 'asleep',
      })),

    steps: (_span, dates) =>
      Promise.all(
        dates.map(async (localDate) => {
          const options = { filter: filterOf(calendarDay(localDate)), unit: 'count' } as const;
          const total = await queryStatisticsForQuantity(STEPS, ['cumulativeSum'], options);
          return { localDate, count: total.sumQuantity?.quantity ?? 0 };
        }),
      ),

    // The duration, in seconds, leaves out pauses; the end date does not.
    exercise: async (span) =>
      (await queryWorkoutSamples(query(span))).map(({ startDate, duration }) => ({
        start: startDate.getTime(),
        end: startDate.getTime() + duration.quantity * 1000,
      })),

    hrv: async (span) => ({
      method: 'sdnn',
      samples: (await queryQuantitySamples(HRV, { ...query(span), unit: 'ms' })).map((sample) => ({
        time: sample.startDate.getTime(),
        ms: sample.quantity,
      })),
    }),
  },

  async open() {
    await Linking.openURL('x-apple-health://');
  },
};
