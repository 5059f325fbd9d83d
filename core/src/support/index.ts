export * from './crisis-lines';
export * from './guess-country';
