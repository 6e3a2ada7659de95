import { buildPowerTrace } from './powerTrace';

const BOX = { width: 100, height: 50, topInset: 0 };

it('spans the box, with the highest power at the top', () => {
  const readings = [0, 200, 100].map((powerW, index) => ({ t: index * 4, powerW }));
  expect(buildPowerTrace(readings, BOX).line).toBe('M0.0 50.0L50.0 0.0L100.0 25.0');
});

it('has no line for a single reading', () => {
  expect(buildPowerTrace([{ t: 0, powerW: 200 }], BOX)).toBeNull();
});
