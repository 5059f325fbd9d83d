// The dashboard and "What my employer sees" draw the figures with the same parts, so they cannot differ.
export * from './Actions';
export * from './Awaited';
export * from './BandShares';
export * from './Figures';
export * from './Freshness';
export * from './TeamChoice';
export * from './Thresholds';
export * from './WeeklyMedians';
