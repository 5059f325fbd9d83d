export * from './changes';
export * from './entries';
export * from './journal';
export * from './ratings';
export * from './text';
