export * from './direction';
export * from './employer-actions';
export * from './figures';
export * from './withheld';
