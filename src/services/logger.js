/** Writes to the device console only; nothing leaves the phone. */
export const logger = {
  logError: (error) => console.error(error),
};
