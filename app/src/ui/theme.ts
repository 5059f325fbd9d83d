import { createContext, createElement, useContext, type ReactNode } from 'react';
import {
  PixelRatio,
  Platform,
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  type TextStyle,
} from 'react-native';

const light = {
  statusBar: 'dark-content' as 'dark-content' | 'light-content',
  paper: '#FAF6EC',
  /** A note, a pressed row, the sidebar. */
  wash: '#F0EBDA',
  field: '#FFFDF7',
  rule: '#DAD3BB',
  /** The edge of a control: 3:1 against paper and wash. */
  edge: '#85836B',
  ink: '#26281C',
  soft: '#5F5F4B',
  accent: '#4A5A1E',
  accentWash: '#E4E7C8',
  onAccent: '#FAF6EC',
  error: '#94401C',
  scrim: 'rgba(27, 28, 22, 0.5)',
  /** For marks and text: 4.5:1 against paper. */
  band: { low: '#41704F', watch: '#82660F', elevated: '#9C5428', high: '#744468' },
  /** For shading behind a chart. */
  bandWash: { low: '#E3EBD9', watch: '#F4EAC6', elevated: '#F3DECB', high: '#E8D9DF' },
};

export type Theme = typeof light;

const dark: Theme = {
  statusBar: 'light-content',
  paper: '#1B1C16',
  wash: '#272920',
  field: '#21231B',
  rule: '#3E4033',
  edge: '#80816C',
  ink: '#ECE8D8',
  soft: '#B0AE98',
  accent: '#C3D18A',
  accentWash: '#353C20',
  onAccent: '#1B1C16',
  error: '#EDA27F',
  scrim: 'rgba(0, 0, 0, 0.65)',
  band: { low: '#8FC29C', watch: '#E2D46A', elevated: '#F0946A', high: '#D0A0C4' },
  bandWash: { low: '#222E23', watch: '#36351A', elevated: '#41261C', high: '#322436' },
};

const ThemeContext = createContext(light);
const WideContext = createContext(false);
const WIDE_FROM = 900;

/** Watches the system's colours and the window once, for every control under it, so that they change together. */
export function Themed({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? dark : light;
  const wide = useWindowDimensions().width >= WIDE_FROM;
  return createElement(ThemeContext, { value: theme }, createElement(WideContext, { value: wide }, children));
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/**
 * A hook for styles that hold the theme's colours. In a browser a style sheet becomes classes, once, where an
 * inline style is parsed again for every element. Parts that a screen repeats use this.
 */
export function themedStyles<Styles extends Record<string, TextStyle>>(of: (theme: Theme) => Styles) {
  const sheets = new Map([light, dark].map((theme) => [theme, StyleSheet.create(of(theme))]));
  return function useStyles() {
    return sheets.get(useTheme())!;
  };
}

export const space = { xs: 4, s: 8, m: 12, l: 20, xl: 32, xxl: 48 } as const;
export type Space = keyof typeof space;
export const RADIUS = 6;
export const TOUCH_TARGET = 44;

/** A wide window has a sidebar and two columns. */
export function useWide(): boolean {
  return useContext(WideContext);
}

export const serif: TextStyle = Platform.select({
  ios: { fontFamily: 'Georgia' },
  android: { fontFamily: 'serif' },
  default: { fontFamily: '"Source Serif 4", Georgia, serif', fontWeight: '500' },
});

// Phones scale points by the person's text size. Browsers do that only for rem, which React Native's types lack.
const scalable = (points: number) =>
  Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points;
const size = (font: number, line: number) => ({ fontSize: scalable(font), lineHeight: scalable(line) });

/** A width that grows with the person's text size. */
export const textWidth = (points: number) =>
  Platform.OS === 'web' ? scalable(points) : points * PixelRatio.getFontScale();

export const typeScale = StyleSheet.create({
  figure: { ...serif, ...size(40, 46) },
  title: { ...serif, ...size(30, 36) },
  heading: { ...serif, ...size(21, 28) },
  body: size(16, 24),
  strong: { ...size(16, 24), fontWeight: '600' },
  small: size(14, 20),
  label: { ...size(13, 18), fontWeight: '600', letterSpacing: 0.4 },
});

/** What `maxFontSizeMultiplier` does on a phone, for a browser, which ignores it. */
export function cappedSize(variant: keyof typeof typeScale, multiplier: number): TextStyle | null {
  if (Platform.OS !== 'web') return null;
  const cap = (rem: number) =>
    `min(${rem}, ${parseFloat(String(rem)) * 16 * multiplier}px)` as unknown as number;
  return { fontSize: cap(typeScale[variant].fontSize), lineHeight: cap(typeScale[variant].lineHeight) };
}
