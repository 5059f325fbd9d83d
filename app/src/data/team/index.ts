export * from './actions';
export * from './queries';
