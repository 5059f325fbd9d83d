export * from './date-words';
export * from './day-kinds';
export * from './local-date';
export * from './slots';
export * from './wall-clock';
