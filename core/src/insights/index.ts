export * from './cards';
export * from './catalogue';
export * from './due';
export * from './generate';
export * from './limits';
export * from './suggestions';
export * from './topics';
