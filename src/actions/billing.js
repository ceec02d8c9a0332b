import { canAddItem } from '../domain/freeTier';
import { AppError } from '../lib/errors';
import { UNLOCK_REASONS } from '../lib/unlockText';

/** `feature` is a key of UNLOCK_REASONS. */
export function createUnlockError(feature) {
  return new AppError(`Feature '${feature}' requires premium`, {
    code: 'unlock_required',
    userMessage: UNLOCK_REASONS[feature],
    details: { feature },
  });
}

/** Throws if the free tier has no room for another item in `listName`: 'presets' or 'coPilots'. */
export function assertCanAddItem(context, listName) {
  if (!canAddItem(context.store.getState(), listName)) {
    throw createUnlockError(listName);
  }
}

/** Resolves with the store's answer or 'unreachable'. Only 'paid' and 'free' change the status. */
async function applyBillingResult(context, requestResult) {
  const result = await requestResult().catch(() => 'unreachable');
  if (result === 'paid' || result === 'free') {
    context.store.setState({ premium: result === 'paid' });
    await context.services.paidStatusStore.writeIsPaid(result === 'paid');
  }
  return result;
}

export const refreshPaidStatus = (context) =>
  applyBillingResult(context, context.services.billing.getStatus);

export const purchaseUnlock = (context) =>
  applyBillingResult(context, context.services.billing.purchase);

export const restoreUnlock = (context) =>
  applyBillingResult(context, context.services.billing.restore);
