import { act } from '@testing-library/react-native';

/** Puts a finger on a view whose corner is the screen's, and calls its handlers as React Native's responder system does. */
export async function touch(view, x, y) {
  async function send(handler) {
    let answer;
    const nativeEvent = { pageX: x, pageY: y, locationX: x, locationY: y };
    await act(async () => void (answer = view.props[handler]?.({ nativeEvent })));
    return answer;
  }
  async function offer(phase) {
    const wanted =
      (await send(`on${phase}ShouldSetResponderCapture`)) || (await send(`on${phase}ShouldSetResponder`));
    if (wanted) await send('onResponderGrant');
    return wanted;
  }

  let responding = await offer('Start');
  return {
    async moveTo(toX, toY) {
      [x, y] = [toX, toY];
      responding ||= await offer('Move');
      if (responding) await send('onResponderMove');
    },
    /** The scroll view around it asks for the touch. */
    yieldsToScrolling: async () => !responding || (await send('onResponderTerminationRequest')) !== false,
    lift: async () => responding && send('onResponderRelease'),
  };
}

/** A screen reader's swipe up (`increment`) or down on an adjustable control. */
export const swipe = (view, actionName) =>
  act(async () => view.props.onAccessibilityAction({ nativeEvent: { actionName } }));
