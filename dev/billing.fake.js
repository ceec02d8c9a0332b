/** `status` is 'free', 'paid', 'unreachable' or 'cancelling' (free, and purchases are cancelled). */
export function createFakeBilling(status = 'free') {
  async function getStatus() {
    if (billing.status === 'unreachable') throw new Error('unreachable');
    return billing.status === 'paid' ? 'paid' : 'free';
  }

  const billing = {
    status,
    getStatus,
    restore: getStatus,
    async purchase() {
      if (billing.status === 'cancelling') return 'cancelled';
      if (billing.status === 'free') billing.status = 'paid';
      return getStatus();
    },
    setStatus(nextStatus) {
      billing.status = nextStatus;
    },
  };
  return billing;
}
