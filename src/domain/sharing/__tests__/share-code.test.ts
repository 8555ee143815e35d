import { parseShareCode } from '../share-code';

it.each([
  'K7QM4XRD',
  ' k7qm 4xrd\n',
  'k7qm-4xrd',
  'K7QM–4XRD',
  'foxleaf://s/K7QM4XRD',
  'https://foxleaf.example.com/s/k7qm4xrd/?ref=chat',
  'Check my shelf: https://foxleaf.example.com/s/K7QM4XRD. Thanks!',
])('reads the code in %j', (text) => {
  expect(parseShareCode(text)).toBe('K7QM4XRD');
});

it.each(['', 'K7QM4XR', 'K7QM4XRDD', 'K7QM4XR0', 'https://example.com/K7QM4XRD'])(
  'rejects %j',
  (text) => {
    expect(parseShareCode(text)).toBeNull();
  },
);
