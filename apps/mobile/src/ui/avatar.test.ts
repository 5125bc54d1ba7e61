import { getInitials } from './avatar';

it.each([
  ['Camila Rossi', 'CR'],
  ['maría de los Ángeles', 'MÁ'],
  ['Madonna', 'M'],
  ['Иван Петров', 'ИП'],
  ['🚚 Ana Méndez', 'AM'],
])('abbreviates %s as %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
