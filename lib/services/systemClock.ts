import type { Clock } from '@/types/services';

export const systemClock: Clock = {
  getCurrentTime: () => Date.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
