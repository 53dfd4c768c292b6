import { getBreathStep, getCue } from './practices';

it('repeats a breathing pattern', () => {
  expect(
    [0, 4, 11, 19].map(second => getBreathStep('relax', second)[0]),
  ).toEqual(['inhale', 'hold', 'exhale', 'inhale']);
});

it('reaches the closing line before a guided session ends', () => {
  expect(getCue('arrive', 0.97)).toMatch(/open your eyes/);
});
