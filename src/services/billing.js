async function rejectAsUnreachable() {
  throw new Error('unreachable');
}

/**
 * No store billing library is linked, so every call rejects and the unlock is never granted.
 * An implementation resolves `getStatus` and `restore` with 'free' or 'paid', and `purchase` with
 * 'paid' or 'cancelled'.
 */
export const billing = {
  getStatus: rejectAsUnreachable,
  purchase: rejectAsUnreachable,
  restore: rejectAsUnreachable,
};
