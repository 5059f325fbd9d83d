import { geometryOf, MARGIN, shadeOver, ticksOf } from '.';

test.each([1, 7, 30, 90])('shading over all of %i points stays inside the chart', (count) => {
  const [left, top, width] = shadeOver(geometryOf(600, 100, count), 0, count - 1)
    .slice(1)
    .split(/[ hv]/)
    .map((length) => Math.round(Number(length)));
  expect(top).toBe(MARGIN);
  expect(left).toBeGreaterThanOrEqual(0);
  expect(left + width).toBeLessThanOrEqual(600);
});

test.each([13, 30, 90])('the dates under %i points are evenly spaced and never touch', (count) => {
  const ticks = ticksOf(geometryOf(600, 100, count), 49);
  const gaps = ticks.slice(1).map(({ left }, at) => Math.round(left - ticks[at].left));
  expect(new Set(gaps).size).toBe(1);
  expect(gaps[0]).toBeGreaterThanOrEqual(49);
});
