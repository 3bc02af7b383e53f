import { createWheelStepper } from './wheelStepper';

const FLING = [
  4,
  20,
  60,
  140,
  ...Array.from({ length: 70 }, (_, index) => Math.ceil(130 * 0.94 ** index)),
];

test.each([
  ['a trackpad fling with inertia', FLING, 16, [1]],
  [
    'a second fling during the inertia',
    [...FLING.slice(0, 45), ...FLING],
    16,
    [1, 1],
  ],
  [
    'a fling and its reverse',
    [...FLING, ...FLING.map(delta => -delta)],
    16,
    [1, -1],
  ],
  ['separate wheel notches', [100, 100, -100], 200, [1, 1, -1]],
  ['a short spin of the wheel', Array(5).fill(120), 30, [1]],
  ['a wheel that keeps turning', Array(16).fill(120), 50, [1, 1, 1]],
  ['resting fingers', [1, 2, -1, 1], 16, []],
])('%s', (_name, deltas, intervalMs, expectedSteps) => {
  const getStep = createWheelStepper();
  const steps = deltas.map((delta, index) =>
    getStep(delta, index * intervalMs),
  );
  expect(steps.filter(Boolean)).toEqual(expectedSteps);
});
