import { useEffect, useRef, useState } from 'react';
import { Easing, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { useServices } from '../../hooks/useRuntime';

const SPIN_DURATION_MS = 700;

/**
 * `startSpin(onFinish)` animates `progress` from 0 to 1, then calls `onFinish`. With Reduce Motion
 * it finishes at once.
 */
export function useSpin() {
  const { clock, haptics } = useServices();
  const durationMs = useReducedMotion() ? 0 : SPIN_DURATION_MS;
  const progress = useSharedValue(0);
  const [isSpinning, setIsSpinning] = useState(false);
  const cancelTimerRef = useRef(null);
  useEffect(() => () => cancelTimerRef.current?.(), []);

  function startSpin(onFinish) {
    cancelTimerRef.current?.();
    setIsSpinning(true);
    progress.set(0);
    progress.set(withTiming(1, { duration: durationMs, easing: Easing.out(Easing.quad) }));
    cancelTimerRef.current = clock.setTimer(() => {
      setIsSpinning(false);
      haptics.playEffect('heavy');
      onFinish();
    }, durationMs);
  }

  return { progress, isSpinning, startSpin };
}
