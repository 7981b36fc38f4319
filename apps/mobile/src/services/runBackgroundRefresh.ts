import type { Dependencies } from '../types/dependencies.types';
import { getServices } from './getServices';

/** Replaces the scheduled alerts while the app is closed, from the stored alert point. */
export function runBackgroundRefresh(
  dependencies: Dependencies,
): Promise<void> {
  return getServices(dependencies).alerts.refreshSchedule();
}
