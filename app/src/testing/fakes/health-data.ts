const fresh = () => ({
  /** `available`, `absent`, or on Android `outdated`. */
  availability: 'available',
  /** The kinds that the person ticks on the permission sheet. */
  answer: ['sleep', 'steps', 'exercise', 'hrv'],
  asked: false,
  allowed: [],
  /** Kinds whose reads fail, as when a quota is spent or an iPhone is locked. */
  failing: [],
  /** `{ start, end, awake?: [{ start, end }], inBedOnly? }`, with times as Date reads them. */
  sleep: [],
  /** `{ start, end, count, source }` */
  steps: [],
  /** `{ start, end, pauses?: [{ start, end }] }` */
  exercise: [],
  /** `{ start, ms }` */
  hrv: [],
  reads: 0,
  opened: 0,
});

/** What the person's watch and apps have recorded, as both fake health stores serve it. */
export const healthData = {
  ...fresh(),
  reset() {
    Object.assign(this, fresh());
  },
};

export const timeOf = (text) => new Date(text).getTime();

/** Both stores total a period's steps without counting two devices twice. */
export function totalSteps(records) {
  const bySource = new Map();
  for (const { source, count } of records) bySource.set(source, (bySource.get(source) ?? 0) + count);
  return Math.max(0, ...bySource.values());
}
