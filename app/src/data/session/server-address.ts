import { ApiError } from '../api/api-error';

const ADDRESS = /^(https?):\/\/([a-z\d.-]+|\[[a-f\d:]+\])(:\d{1,5})?(\/[\w.~/-]*)?$/i;

/** Takes an address as people type it, or as they copy it from the web app. */
export function serverAddressFrom(typed: string, allowsPlainHttp: boolean): string {
  const text = typed.trim().replace(/([^/])\/app(\/.*)?$/, '$1');
  const [, scheme, host, port = '', path = ''] =
    ADDRESS.exec(text.includes('://') ? text : `https://${text}`) ?? [];
  if (!scheme || !host)
    throw new ApiError('invalid_request', 'Enter an address such as https://checkin.example.com.', 'address');
  if (scheme.toLowerCase() === 'http' && !allowsPlainHttp)
    throw new ApiError(
      'invalid_request',
      'The address must start with https://, to keep your entries private.',
      'address',
    );
  return `${scheme}://${host}`.toLowerCase() + port + path.replace(/\/+$/, '');
}
