import type { ComponentProps, CSSProperties } from 'react';
import { StyleSheet, Text, View } from 'react-native';

// react-native-web readies every view and text for touches, measuring and ARIA, which is most of the cost of opening
// a screen. One that has only a style and children needs none of that, and is drawn as a plain element. The page's
// style sheet gives those the library's defaults.

const { resolve } = StyleSheet as unknown as { resolve(styles: unknown[]): [string, CSSProperties | null] };

const PHONE_ONLY = ['accessible', 'allowFontScaling', 'maxFontSizeMultiplier'];
const needsMore = (props: object) => Object.keys(props).some((name) => !PHONE_ONLY.includes(name));

export function Box({ style, children, ...rest }: ComponentProps<typeof View>) {
  if (needsMore(rest)) return <View {...rest} {...{ style, children }} />;
  const [className, inline] = resolve([style]);
  return <div className={`box ${className}`} style={inline ?? undefined} {...{ children }} />;
}

export function Letters({ style, children, ...rest }: ComponentProps<typeof Text>) {
  if (needsMore(rest)) return <Text {...rest} {...{ style, children }} />;
  const [className, inline] = resolve([style]);
  return <div dir="auto" className={`letters ${className}`} style={inline ?? undefined} {...{ children }} />;
}
