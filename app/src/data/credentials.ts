import { characterCount } from '@burnout/core/journal';
import { ApiError } from './api/api-error';
import { downloaded } from './session/action';

const PASSWORD_LENGTH = { min: 12, max: 256 };
export const PASSWORD_HINT = `At least ${PASSWORD_LENGTH.min} characters. Four unrelated words work well.`;

/** Refuses, in the server's own error shape, what is not worth a request. */
export function checkEmail(typed: string): void {
  if (!/^\S+@\S+$/.test(typed.trim())) {
    throw new ApiError('invalid_request', 'Enter an address such as name@example.com.', 'email');
  }
}

export function checkPassword(typed: string, field = 'password'): void {
  const { min, max } = PASSWORD_LENGTH;
  const length = characterCount(typed);
  if (length === 0) throw new ApiError('invalid_request', 'Enter a password.', field);
  if (length < min || length > max) {
    throw new ApiError(
      'invalid_request',
      `A password has ${min} to ${max} characters. This one has ${length}.`,
      field,
    );
  }
}

/** A password now guards encrypted data, which whoever holds a backup could guess at without limit. */
export async function checkNewPassword(typed: string, email: string, field = 'password', replaced?: string) {
  checkPassword(typed, field);
  const { weaknessOf } = await downloaded(import('./password-strength'));
  const weakness = weaknessOf(typed, email, replaced);
  if (weakness) throw new ApiError('invalid_request', `${weakness} Try four unrelated words.`, field);
}
