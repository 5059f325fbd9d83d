// The dashboard and "What my employer sees" draw the figures with the same parts, so they cannot differ.
export * from './Awaited';
export * from './BandShares';
export * from './Freshness';
export * from './ThisWeek';
export * from './Thresholds';
export * from './WeeklyMedians';
