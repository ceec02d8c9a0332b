import { AppError } from '../lib/errors';

const USER_MESSAGES = {
  read_failed: 'Your data couldn’t be read just now. Nothing has been changed.',
  write_failed: 'That wasn’t saved. Check that your phone has free space, then try again.',
  record_unreadable:
    'A saved item is damaged and can’t be opened or changed. It has been left as it is.',
  record_invalid: 'That wasn’t saved because a value is out of range.',
  record_too_large:
    'That wasn’t saved because this list is full. Everything already in it is kept.',
  format_unsupported:
    'Your data was saved by a newer version of Purrpace. Update the app to open it.',
};

export function createStorageError(code, keys, cause) {
  return new AppError(`Storage error ${code} for keys [${keys.join(', ')}]`, {
    code,
    userMessage: USER_MESSAGES[code],
    cause,
  });
}
