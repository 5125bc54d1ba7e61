import { listAxisTicks } from './axis-ticks';

it.each([
  { values: [30, 156], expectedTicks: [0, 50, 100, 150, 200] },
  { values: [1, 2], expectedTicks: [0, 1, 2] },
  { values: [0.97, 1], expectedTicks: [0, 0.5, 1] },
  { values: [-10, 35], expectedTicks: [-20, 0, 20, 40] },
  { values: [0, 0], expectedTicks: [0] },
])('encloses values=$values with ticks=$expectedTicks', ({ values, expectedTicks }) => {
  expect(listAxisTicks(values)).toEqual(expectedTicks);
});
