export * from './changes';
export * from './link';
export * from './readings';
export * from './summary';
export { subtract, type Span } from './spans';
