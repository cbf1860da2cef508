import type {BackButton} from '../../src/services/types';

/** `press` calls the newest listener, as Android does, and returns false when there is none. */
export function createStandInBackButton(): BackButton & {press(): boolean} {
  const listeners = new Set<() => void>();
  return {
    intercept(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    press() {
      const listener = [...listeners].at(-1);
      listener?.();
      return listener !== undefined;
    },
  };
}
