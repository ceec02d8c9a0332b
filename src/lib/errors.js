const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

/** An expected failure. `message` is for developers and `userMessage` is for the screen. */
export class AppError extends Error {
  constructor(message, { code, userMessage, details, cause }) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.userMessage = userMessage;
    this.details = details;
  }
}

export function getUserMessage(error) {
  return error instanceof AppError ? error.userMessage : UNEXPECTED_ERROR_MESSAGE;
}

/** True for a refusal of the user's input, which is shown but not worth logging. */
export function isInputError(error) {
  return error instanceof AppError && !error.cause;
}
