import { createContext, use } from 'react';

export const ConfirmContext = createContext(null);

/**
 * Returns `requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive })`,
 * which resolves with a boolean after the dialog has closed.
 */
export const useConfirm = () => use(ConfirmContext);
