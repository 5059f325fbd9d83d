export * from './apply';
export * from './choices';
export * from './export';
export * from './plan';
export { MAX_FILE_BYTES, refuseIfTooLarge } from './read/limits';
export { entriesOf, placeMoods, type ScaleUse, type ScaleUses } from './read/moods';
export { readFile } from './read/read-file';
export {
  DATE_ORDERS,
  FORMAT_NAMES,
  isDiary,
  quoted,
  UnreadableFile,
  type DateOrder,
  type Mood,
  type Reading,
  type Remark,
  type Scale,
} from './read/reading';
export { describeRemark, sumUp } from './read/remarks';
export * from './settings';
export { countIn, RESTORED_TABLES, tableName } from './tables';
export * from './summary/comparison';
export * from './summary/page';
export * from './summary/summary';
export * from './team-report';
export * from './team-weeks';
export * from './undo';
export * from './zip';
export * from './summary/glance';
