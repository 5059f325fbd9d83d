export * from './export';
export * from './plan';
export { entriesOf, placeMoods } from './read/moods';
export { readFile } from './read/read-file';
export {
  DATE_ORDERS,
  describeRemark,
  MAX_FILE_BYTES,
  quoted,
  refuseIfTooLarge,
  UnreadableFile,
  type DateOrder,
  type Mood,
  type Reading,
  type Remark,
} from './read/reading';
export * from './receipt';
export { RESTORED_TABLES, TABLE_NAMES } from './tables';
export * from './summary/comparison';
export * from './summary/page';
export * from './summary/summary';
export * from './team-weeks';
export * from './undo';
export * from './zip';
