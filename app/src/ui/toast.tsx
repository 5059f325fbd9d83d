import { startTransition, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { laterPart } from './later-part';
import { ToastLine, type ToastProps } from './ToastLine';

let show: ((message: ToastProps['message']) => void) | undefined;

export function toast(text: string): void {
  // As a transition, so that what the toast reports is drawn first.
  startTransition(() => show?.({ text, ms: Math.max(2500, text.length * 70) }));
  AccessibilityInfo.announceForAccessibility(text);
}

/** Runs a save and says so if it fails. Resolves to whether it worked. */
export async function trySaving(saving: Promise<unknown>): Promise<boolean> {
  try {
    await saving;
    return true;
  } catch {
    toast("That couldn't be saved on this device. Free some space and try again.");
    return false;
  }
}

/** For a browser that went offline before it had the code that slides a toast in. */
function StillToast({ message, bottom }: ToastProps) {
  const [past, setPast] = useState<ToastProps['message']>();
  useEffect(() => {
    const timer = setTimeout(() => setPast(message), message.ms);
    return () => clearTimeout(timer);
  }, [message]);
  return (
    <View style={[styles.still, { bottom }]}>{message !== past && <ToastLine text={message.text} />}</View>
  );
}

const Toast = laterPart(async () => (await import('./SlidingToast')).SlidingToast, StillToast);

/** Rendered once, above everything. Toasts sit clear of the tab bar and take no taps. */
export function Toasts() {
  const [message, setMessage] = useState<ToastProps['message']>();
  const bottom = useSafeAreaInsets().bottom + 84;
  useEffect(() => {
    show = setMessage;
  }, []);
  return (
    <View role="status" style={[StyleSheet.absoluteFill, styles.untouchable]}>
      {message && <Toast message={message} bottom={bottom} />}
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none', overflow: 'hidden' },
  still: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
