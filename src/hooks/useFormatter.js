import { useMemo } from 'react';
import { createFormatter } from '../lib/formatter';
import { useAppState, useSettings } from './useRuntime';

export function useFormatter() {
  const locale = useAppState((state) => state.locale);
  const settings = useSettings();
  return useMemo(() => createFormatter({ locale, settings }), [locale, settings]);
}
