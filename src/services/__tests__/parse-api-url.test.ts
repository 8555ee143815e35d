import { parseApiUrl } from '../parse-api-url';

it.each([
  ['https://api.example.com', 'https://api.example.com'],
  ['https://example.com/api/', 'https://example.com/api'],
])('accepts %s', (value, expected) => {
  expect(parseApiUrl(value)).toBe(expected);
});

it.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
  'rejects %p',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an HTTPS URL');
  },
);
