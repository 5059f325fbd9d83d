// Not part of ui's index, which the first screen loads.
export * from './BandChart';
export * from './ChartFrame';
export * from './Picker';
export * from './PointList';
export { spokenPoint, valueWords, type ChartPoint, type Levels } from './points';
export { axisWord } from './Scale';
export * from './use-width';
