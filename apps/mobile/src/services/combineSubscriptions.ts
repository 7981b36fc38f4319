import type { Unsubscribe } from '../types/device.types';

export function combineSubscriptions(
  subscriptions: readonly Unsubscribe[],
): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
