import { splitByMatches } from '../split-by-matches';

it.each([
  ['Un Café noir', ['cafe'], ['Café']],
  ['Un Cafe\u0301 noir', ['cafe'], ['Cafe\u0301']],
  ['Die Straße ist lang', ['lang', 'strasse'], ['Straße', 'lang']],
  ['🦊 fox and fox', ['fox'], ['fox', 'fox']],
  ['a+b (c)', ['(c)'], ['(c)']],
])('finds in %s the terms %j', (text, terms, expectedMatches) => {
  const matches = splitByMatches(text, terms).filter(({ isMatch }) => isMatch);

  expect(matches.map((match) => match.text)).toEqual(expectedMatches);
});

it('keeps every character of the text', () => {
  const segments = splitByMatches('Die Straße ist lang', ['ss']);

  expect(segments.map(({ text }) => text).join('')).toBe('Die Straße ist lang');
});
