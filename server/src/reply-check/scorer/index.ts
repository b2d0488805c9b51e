import type { Context } from '../reading';
import { partsOf } from './features';
import fitted from './fitted.json';
import { scoreOf } from './score';

const WEIGHTS = new Map(Object.entries(fitted.weights));

/**
 * No list holds every way to hint at a diagnosis or at advice, but observations are much alike.
 * So this asks how far a sentence strays from their words and shapes. `npm run train` in
 * dev/server fits the weights and the threshold.
 */
export const isOblique = (claim: string, context: Context) =>
  partsOf(claim, context).some((features) => scoreOf(features, WEIGHTS) > fitted.threshold);
