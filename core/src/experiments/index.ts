export * from './actions';
export * from './plan';
export * from './progress';
export * from './result';
export * from './result-words';
