export * from './measures';
export * from './period';
export * from './period-words';
export * from './scores';
export * from './search';
export * from './week';
export * from './week-due';
export * from './week-words';
