import { createPressHistory } from './clickThrough';

const FIRST_PRESS = { controlId: 'resume', x: 100, y: 200, time: 1_000 };
const SECOND_PRESS = { controlId: 'court', x: 104, y: 197, time: 1_220 };

it.each([
  ['a second tap at the same position on another control', {}, true],
  ['a second tap on the same control', { controlId: 'resume' }, false],
  ['a quick tap at another position', { y: 240 }, false],
  ['a later tap at the same position', { time: 1_600 }, false],
])('classifies %s', (_name, changes, expected) => {
  const pressHistory = createPressHistory();
  pressHistory.recordPress(FIRST_PRESS);

  expect(pressHistory.isClickThrough({ ...SECOND_PRESS, ...changes })).toBe(expected);
});

it('finds no click-through before the first press', () => {
  expect(createPressHistory().isClickThrough(SECOND_PRESS)).toBe(false);
});
