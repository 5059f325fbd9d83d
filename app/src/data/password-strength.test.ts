import { weaknessOf } from './password-strength';

const EMAIL = 'ada.lovelace@example.com';

test.each([
  ['password1234', 'commonly used'],
  ['qwertyuiop123', 'commonly used'],
  ['aaaaaaaaaaaaaa', 'Repeated characters'],
  ['Summer2026!!!', 'too easy to guess'],
  ['i love you baby', 'commonly used'],
  ['this is my password', 'too easy to guess'],
  ['ada.lovelace1815', 'Your address'],
  ['burnout score tracker', 'name of this app'],
])('%j is refused, with the reason', (password, reason) => {
  expect(weaknessOf(password, EMAIL)).toContain(reason);
});

test.each([
  'tea on the back step',
  'lantern moss orbit pickle',
  'x7Kp2mQ9vLr4',
  '雨の日に古い橋で猫と会った',
])('%j is accepted', (password) => {
  expect(weaknessOf(password, EMAIL)).toBeNull();
});

test('a password that the server has seen cannot be kept by adding to it', () => {
  expect(weaknessOf('Tea on the back step 2!', EMAIL, 'tea on the back step')).toContain('old password');
});
