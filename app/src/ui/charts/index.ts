// Not part of ui's index, which the first screen loads.
export * from './BandChart';
export * from './Picker';
export * from './PointList';
export * from './Readout';
export { spokenPoint, type ChartPoint } from './points';
