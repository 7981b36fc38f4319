import { useServices } from '../contexts/ServicesContext';
import type { Formatter } from '../domain/formatter';

export function useFormatter(): Formatter {
  return useServices().formatter;
}
