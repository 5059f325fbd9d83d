// A browser's own elements take the same props, which keeps react-native-svg out of the first download.
export const Circle = 'circle';
export const Path = 'path';
export const Rect = 'rect';
export const Svg = 'svg';
