import { getTitleInitials } from '../cover-design';

it.each([
  ['Salt Roads', 'SR'],
  ['The Time Machine', 'TM'],
  ['Moby-Dick', 'MD'],
  ['My A\u0301ntonia', 'MÁ'],
  ['Dune: The Graphic Novel', 'D'],
  ['"Surely You\'re Joking"', 'SY'],
  ['The', 'T'],
  ['三体', '三'],
  ['موسم الهجرة', 'م'],
  ['Мастер и Маргарита', 'МИ'],
  ['🦊 Tales', '🦊'],
  ['???', '?'],
])('abbreviates %s as %s', (title, expectedInitials) => {
  expect(getTitleInitials(title)).toBe(expectedInitials);
});
