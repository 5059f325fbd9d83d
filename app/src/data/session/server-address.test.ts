import { serverAddressFrom } from './server-address';

test.each([
  ['checkin.example.com', 'https://checkin.example.com'],
  [' HTTPS://CheckIn.Example.com/ ', 'https://checkin.example.com'],
  ['https://checkin.example.com:8443/app/today', 'https://checkin.example.com:8443'],
  ['https://app.example.com/app', 'https://app.example.com'],
  ['https://app', 'https://app'],
])('%j is taken as %s', (typed, address) => {
  expect(serverAddressFrom(typed, false)).toBe(address);
});

test.each(['not an address', 'ftp://example.com', 'https://me:secret@example.com', 'https://'])(
  '%j is refused',
  (typed) => {
    expect(() => serverAddressFrom(typed, true)).toThrow('Enter an address such as');
  },
);

test('plain HTTP is for development builds only', () => {
  expect(serverAddressFrom('http://localhost:8080', true)).toBe('http://localhost:8080');
  expect(() => serverAddressFrom('http://localhost:8080', false)).toThrow('must start with https://');
});
