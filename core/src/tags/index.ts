export * from './changes';
export * from './counted-days';
export * from './effect-words';
export * from './effects';
export type { Evidence } from './evidence';
export * from './limits';
export * from './names';
export * from './starters';
export * from './usage';
