import { UNDO_TIMEOUT_MS } from '../domain/entries';
import { getUserMessage, isInputError } from '../lib/errors';
import { getNow } from './contextHelpers';
import { setTimer } from './timers';

const ERROR_TIMEOUT_MS = 8000;

export function hideToast(context) {
  context.store.setState({ toast: null });
}

/** `toast` is `{ message, isError, undoEntry }`; `undoEntry` adds the Undo button. */
export function showToast(context, toast) {
  context.store.setState({ toast });
  const dueAt = getNow(context).getTime() + (toast.isError ? ERROR_TIMEOUT_MS : UNDO_TIMEOUT_MS);
  setTimer(context, { name: 'toast', dueAt }, () => hideToast(context));
}

export function reportError(context, error) {
  if (!isInputError(error)) context.services.logger.logError(error);
  showToast(context, { message: getUserMessage(error), isError: true });
}
