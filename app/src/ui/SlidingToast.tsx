import { useEffect } from 'react';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { ToastLine, type ToastProps } from './ToastLine';

const config: ToastConfig = { line: ({ text1, isVisible }) => isVisible && <ToastLine text={text1} /> };
// The default spring takes most of a second to settle, and a browser renders each of its frames.
const SLIDE = { type: 'timing', duration: 180 } as const;

export function SlidingToast({ message, bottom }: ToastProps) {
  useEffect(() => Toast.show({ type: 'line', text1: message.text, visibilityTime: message.ms }), [message]);
  return (
    <Toast
      config={config}
      type="line"
      position="bottom"
      bottomOffset={bottom}
      swipeable={false}
      animationConfig={SLIDE}
    />
  );
}
