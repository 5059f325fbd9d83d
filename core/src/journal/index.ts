export * from './changes';
export * from './entries';
export * from './journal';
export * from './notes';
export * from './ratings';
export * from './score';
export * from './tables';
export * from './text';
