export * from './link';
export * from './readings';
export * from './summary';
