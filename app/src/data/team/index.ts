export * from './admin-actions';
export * from './departure';
export * from './member-actions';
export * from './queries';
