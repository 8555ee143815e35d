import { joinSelectedLines } from '../join-lines';

it.each([
  [['to live de-', 'liberately'], 'to live deliberately'],
  [['an Anglo-', 'Saxon poem'], 'an Anglo-Saxon poem'],
  [['and then—', 'silence'], 'and then—silence'],
  [['a pause -', 'and on'], 'a pause - and on'],
  [['学而时习之，', '不亦说乎'], '学而时习之，不亦说乎'],
  [['I went to', 'the woods'], 'I went to the woods'],
])('joins %j as "%s"', (lines, expectedText) => {
  expect(joinSelectedLines(lines, new Set([0, 1]))).toBe(expectedText);
});

it('marks skipped lines with an ellipsis, in page order', () => {
  expect(joinSelectedLines(['one', 'two', 'three'], new Set([2, 0]))).toBe('one … three');
});
