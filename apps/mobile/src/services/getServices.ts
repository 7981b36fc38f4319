import { memoizeByIdentity } from '../domain/memoizeByIdentity';
import { createServices } from './createServices';

/** The screens and the background task share one JavaScript runtime, so they must share the stores too. */
export const getServices = memoizeByIdentity(createServices);
