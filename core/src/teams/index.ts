export * from './actions';
export * from './advice';
export * from './contribution';
export * from './departments';
export * from './direction';
export * from './figures';
export * from './join-link';
export * from './withheld';
