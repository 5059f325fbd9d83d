import type { ComponentProps, ComponentType } from 'react';
import { Pressable as NativePressable, Text as NativeText, View as NativeView } from 'react-native';

// The elements that ui's parts are made of. They leave out the props that their twins in a browser lack.

type Plain<Props> = Omit<Props, `on${string}`>;

export type ViewProps = Plain<ComponentProps<typeof NativeView>>;
export type TextProps = Plain<ComponentProps<typeof NativeText>>;
type PressProps = ComponentProps<typeof NativePressable>;
export type PressableProps = Plain<PressProps> & Pick<PressProps, 'onPress' | 'onTouchStart'>;

export const View: ComponentType<ViewProps> = NativeView;
export const Text: ComponentType<TextProps> = NativeText;
export const Pressable: ComponentType<PressableProps> = NativePressable;
