export * from './plan';
export * from './times';
