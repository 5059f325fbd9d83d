export * from './plan';
export * from './ring-times';
export * from './series';
export * from './times';
