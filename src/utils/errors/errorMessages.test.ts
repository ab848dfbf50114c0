import { i18n } from '@/i18n/i18n';

import { getErrorMessage, getFieldErrorMessage } from './errorMessages';

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';

describe('getErrorMessage', () => {
  it.each([
    ['a known code', { code: 'OFFLINE', message: '' }, "You're offline"],
    ['a code with a limit', { code: 'PHOTO_TOO_LARGE', message: '' }, 'That photo is over 10 MB.'],
    ['the code of a newer server', { code: 'NEW_CODE', message: '' }, GENERIC_MESSAGE],
    ['an exception', new TypeError('x is undefined'), GENERIC_MESSAGE],
  ])('translates %s', (_name, error, expectedMessage) => {
    expect(getErrorMessage(error, i18n.t)).toBe(expectedMessage);
  });
});

describe('getFieldErrorMessage', () => {
  const error = {
    code: 'VALIDATION_FAILED',
    message: '',
    fieldErrors: [{ field: 'body', code: 'TOO_LONG', limit: 5000, message: '' }],
  };

  it('names the limit of the field', () => {
    expect(getFieldErrorMessage(error, 'body', i18n.t)).toBe('Use 5,000 characters or fewer.');
  });

  it('returns undefined for a valid field', () => {
    expect(getFieldErrorMessage(error, 'title', i18n.t)).toBeUndefined();
  });
});
