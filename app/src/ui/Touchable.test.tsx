import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable';

let start = 0;

/** Taps `[name, x, ms]` in turn, and returns the presses that counted. With no place, a screen reader presses. */
function pressesFrom(...taps) {
  start += 10_000;
  const pressed = [];
  render(
    <>
      {['save', 'beneath', 'arrow'].map((name) => (
        <Touchable
          key={name}
          aria-label={name}
          repeats={name === 'arrow'}
          onPress={() => pressed.push(name)}
        />
      ))}
    </>,
  );
  for (const [name, pageX, ms] of taps) {
    const control = screen.getByLabelText(name);
    const nativeEvent = { changedTouches: [{ pageX, pageY: 0 }], timestamp: start + ms };
    if (pageX !== undefined) fireEvent(control, 'touchStart', { nativeEvent });
    fireEvent.press(control);
  }
  return pressed;
}

test('the second half of a double tap presses nothing, whatever it lands on', () => {
  for (const under of ['save', 'beneath', 'arrow'])
    expect(pressesFrom(['save', 100, 0], [under, 108, 200])).toEqual(['save']);
});

test('a quick tap on a neighbour, a later one in the same place and a screen reader all count', () => {
  expect(pressesFrom(['save', 100, 0], ['beneath', 144, 80])).toEqual(['save', 'beneath']);
  expect(pressesFrom(['save', 100, 0], ['beneath', 100, 400])).toEqual(['save', 'beneath']);
  expect(pressesFrom(['save', 100, 0], ['beneath'])).toEqual(['save', 'beneath']);
});

test('a control that repeats takes every tap', () => {
  expect(pressesFrom(['arrow', 0, 0], ['arrow', 0, 150], ['arrow', 0, 300])).toHaveLength(3);
});
