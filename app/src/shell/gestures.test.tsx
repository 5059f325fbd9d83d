import { screen } from '@testing-library/react-native';
import { all, entriesFrom, openScreen, press, renderApp, run, seeControl, swipe, touch } from '../testing';

const spoken = (control) => control.props['aria-valuetext'];
// Every view is 350 points wide in these tests.
const [LEFT, MIDDLE, RIGHT] = [5, 175, 345];

test('a finger dragged along the chart picks each day under it, and one that scrolls picks none', async () => {
  await renderApp({ rows: entriesFrom(run('2026-01-01', Array(63).fill(all(4)))) });
  await press('Trend');
  const chart = await seeControl(/ by day/, 'slider');
  const days = chart.props['aria-valuemax'];

  const drag = await touch(chart, RIGHT, 50);
  await drag.moveTo(MIDDLE, 55);
  expect(Math.abs(chart.props['aria-valuenow'] - days / 2)).toBeLessThanOrEqual(1);
  expect(await drag.yieldsToScrolling()).toBe(false);
  await drag.moveTo(-40, 60);
  await drag.lift();
  expect(chart.props['aria-valuenow']).toBe(1);

  const scroll = await touch(chart, RIGHT, 50);
  await scroll.moveTo(RIGHT - 12, 120);
  expect(await scroll.yieldsToScrolling()).toBe(true);
  expect(chart.props['aria-valuenow']).toBe(1);

  await (await touch(chart, RIGHT, 50)).lift();
  expect(spoken(chart)).toMatch(/^Wednesday.*: 25, Low/);
  await swipe(chart, 'decrement');
  expect(spoken(chart)).toMatch(/^Tuesday.*: 25, Low/);
});

test('a rating follows a sideways drag and a screen reader, and not a scroll that starts on it', async () => {
  await renderApp();
  await openScreen('CheckIn', { localDate: '2026-03-04', kind: 'morning' });
  const energy = await screen.findByRole('slider', { name: 'Energy' });

  const scroll = await touch(energy, LEFT, 20);
  await scroll.moveTo(LEFT + 12, 90);
  expect(spoken(energy)).toBe('Not rated');

  const drag = await touch(energy, LEFT, 20);
  await drag.moveTo(MIDDLE, 25);
  expect(spoken(energy)).toMatch(/^3 of 5/);
  expect(await drag.yieldsToScrolling()).toBe(false);
  await drag.moveTo(RIGHT + 60, 25);
  await drag.lift();
  expect(spoken(energy)).toMatch(/^5 of 5/);

  await swipe(energy, 'decrement');
  expect(spoken(energy)).toMatch(/^4 of 5/);
});
