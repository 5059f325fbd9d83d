// Stands in for @kingstinct/react-native-healthkit, whose functions are bound straight to native objects.
import { healthData, timeOf, totalSteps } from './health-data';

export const AuthorizationRequestStatus = { unknown: 0, shouldRequest: 1, unnecessary: 2 };
export const CategoryValueSleepAnalysis = { inBed: 0, asleepUnspecified: 1, awake: 2, asleepCore: 3 };

const KINDS = {
  HKCategoryTypeIdentifierSleepAnalysis: 'sleep',
  HKQuantityTypeIdentifierStepCount: 'steps',
  HKWorkoutTypeIdentifier: 'exercise',
  HKQuantityTypeIdentifierHeartRateVariabilitySDNN: 'hrv',
};
const dates = ({ start, end = start }) => ({ startDate: new Date(start), endDate: new Date(end) });
const seconds = ({ start, end }) => (timeOf(end) - timeOf(start)) / 1000;

/** Samples match by overlap unless the start is strict, and a refused kind looks exactly like one with no data. */
function matching(identifier, { filter: { date }, limit = 0 }) {
  const kind = KINDS[identifier];
  if (!healthData.asked) throw new Error('Authorization not determined');
  if (healthData.failing.includes(kind)) throw new Error('Protected health data is inaccessible');
  if (!healthData.allowed.includes(kind)) return [];
  healthData.reads += 1;
  return healthData[kind]
    .filter(({ start, end = start }) => new Date(date.strictStartDate ? start : end) >= date.startDate)
    .filter(({ start }) => new Date(start) < date.endDate)
    .slice(0, limit > 0 ? limit : undefined);
}

export const isHealthDataAvailableAsync = async () => healthData.availability === 'available';
export const getRequestStatusForAuthorization = async () => (healthData.asked ? 2 : 1);

/** The sheet shows once only, and the answer is true whatever the person chose. */
export async function requestAuthorization({ toRead, toShare = [] }) {
  if (toShare.length > 0) throw new Error('The app must only read.');
  if (!healthData.asked)
    healthData.allowed = toRead.map((type) => KINDS[type]).filter((kind) => healthData.answer.includes(kind));
  healthData.asked = true;
  return true;
}

/** Each night comes as time in bed, which is longer, with stages inside it. An iPhone without a watch has no stages. */
export async function queryCategorySamples(identifier, options) {
  const { inBed, awake, asleepCore } = CategoryValueSleepAnalysis;
  return matching(identifier, options).flatMap(({ start, end, awake: wakings = [], inBedOnly }) => {
    if (inBedOnly) return [{ ...dates({ start, end }), value: inBed }];
    const edges = [start, ...wakings.flatMap((waking) => [waking.start, waking.end]), end];
    const stages = edges.slice(1).map((to, index) => ({
      ...dates({ start: edges[index], end: to }),
      value: index % 2 ? awake : asleepCore,
    }));
    return [{ ...dates({ start: timeOf(start) - 45 * 60_000, end }), value: inBed }, ...stages];
  });
}

export async function queryQuantitySamples(identifier, options) {
  // With no unit, the person's own preference applies.
  const hrvScale = options.unit === 'ms' ? 1 : 0.001;
  return matching(identifier, options).map((item) => ({
    ...dates(item),
    quantity: item.count ?? item.ms * hrvScale,
  }));
}

export async function queryStatisticsForQuantity(identifier, _statistics, options) {
  const records = matching(identifier, options);
  return {
    sources: [],
    ...(records.length > 0 && { sumQuantity: { unit: 'count', quantity: totalSteps(records) } }),
  };
}

export async function queryWorkoutSamples(options) {
  return matching('HKWorkoutTypeIdentifier', options).map((workout) => {
    const paused = (workout.pauses ?? []).reduce((sum, pause) => sum + seconds(pause), 0);
    return { ...dates(workout), duration: { unit: 's', quantity: seconds(workout) - paused } };
  });
}
