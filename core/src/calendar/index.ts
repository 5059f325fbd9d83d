export * from './date-words';
export * from './day-kinds';
export * from './formats';
export * from './local-date';
export * from './slots';
export * from './wall-clock';
