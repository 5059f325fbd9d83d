import { createElement } from 'react';
import { Text as FullText, type GestureResponderEvent } from 'react-native';
import { unstable_createElement as element } from 'react-native-web';
import type { PressableProps, TextProps, ViewProps } from './elements';

// react-native-web's own View, Text and Pressable each set up layout and gesture tracking, used or not. These take
// only its styles and roles, and leave pressing to the browser. Their classes are in web/page.css.

const classNamed = (name: string) => ({ $$css: true, [name]: name });
const VIEW = classNamed('view');
const TEXT = classNamed('text');
const PRESSABLE = classNamed('pressable');

export function View({ style, accessible: _, ...props }: ViewProps) {
  return element('div', { ...props, style: [VIEW, style] });
}

export function Text(all: TextProps) {
  const {
    style,
    allowFontScaling: _scales,
    maxFontSizeMultiplier: _most,
    selectable: _selects,
    ...props
  } = all;
  return all.numberOfLines
    ? createElement(FullText, all)
    : element('div', { ...props, style: [TEXT, style] });
}

/** A disabled one stays focusable, so that the keyboard keeps its place when a press disables it. */
export function Pressable({ style, disabled, onPress, accessible = true, ...props }: PressableProps) {
  const onClick = (event: GestureResponderEvent) => {
    // React passes a click in a dialog on to whatever the dialog is rendered in.
    event.stopPropagation();
    if (!disabled) onPress?.(event);
  };
  return element(accessible ? 'button' : 'div', {
    tabIndex: !accessible ? undefined : disabled ? -1 : 0,
    ...props,
    onClick,
    'aria-disabled': disabled,
    style: [VIEW, PRESSABLE, style],
  });
}
