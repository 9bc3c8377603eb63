import { meanOfKnown } from '../text/numbers';
import type { Doses, DoseTable } from './doses';
import { crossProducts, fitColumn, type Matrix } from './least-squares';

/** Most people's ups and downs fade within days, but some drift for weeks. */
const NOISE_KINDS = [
  { carryOver: 0.4, share: 0.8 },
  { carryOver: 0.8, share: 0.2 },
];
/** Counted as that many days of diary, so that a quiet week does not pass for a noiseless person. */
const USUAL_NOISE = { variance: 2, days: 8 };
/** What a trigger adds at a full dose, counted as that many days of diary. */
const USUAL_EFFECT = { points: 5, days: 0.5 };
/** A long diary shows up effects too small to feel. They are not triggers. */
const SMALLEST_EFFECT = 1;
/** Each trigger after the first makes an explanation this much less likely beforehand. */
const FURTHER_TRIGGER_ODDS = 0.2;

/** One account of the diary: these types cause symptoms, and the others do not. */
export interface Explanation {
  /** The points that each cause adds at a full dose, by its column in the dose table. */
  effects: Map<number, number>;
  /** The weights of all explanations add up to 1. */
  weight: number;
}

interface Fit extends Pick<Explanation, 'effects'> {
  logWeight: number;
}

/**
 * Weighs every set of causes, the empty one included, by how well it predicts the totals: Bayesian
 * model averaging over linear fits with AR(1) noise. `odds` holds each type's odds, before the
 * diary is read, of being the only trigger against there being none.
 */
export function weighExplanations(table: DoseTable, odds: readonly number[]): Explanation[] {
  const { doses, totals, gaps } = table;
  const columns = [...doses.map(withUnknownsAtMean), totals, totals.map(() => 1)];
  const baseline = columns.length - 1;

  const fits = NOISE_KINDS.flatMap(({ carryOver, share }) => {
    const { surprises, logScale } = withoutCarryOver(columns, gaps, carryOver);
    const products = crossProducts(surprises);
    const logWeight = Math.log(share) + logScale - Math.log(products[baseline]![baseline]!) / 2;
    return fitEverySet(fitColumn(products, baseline), logWeight, odds, totals.length);
  });

  const best = Math.max(...fits.map(({ logWeight }) => logWeight));
  const weights = fits.map(({ logWeight }) => Math.exp(logWeight - best));
  const sum = weights.reduce((a, b) => a + b);
  return fits.map(({ effects }, i) => ({ effects, weight: weights[i]! / sum }));
}

/** A day at the mean dose speaks neither for a type nor against it, and still counts for the rest. */
function withUnknownsAtMean(doses: Doses): readonly number[] {
  const mean = meanOfKnown(doses) ?? 0;
  return doses.map((dose) => dose ?? mean);
}

/** Takes from each row what the row before predicts of it, so that a bad week is not seven proofs. */
function withoutCarryOver(
  columns: readonly (readonly number[])[],
  gaps: readonly number[],
  carryOver: number,
): { surprises: number[][]; logScale: number } {
  const carried = gaps.map((gap) => carryOver ** gap);
  // After a gap less is predicted, so the row is noisier and counts for less.
  const scales = carried.map((part) => Math.sqrt((1 - carryOver ** 2) / (1 - part * part)));
  const surprises = columns.map((column) => {
    const surprise = column.slice();
    for (let row = column.length - 1; row > 0; row--) {
      surprise[row] = (column[row]! - carried[row]! * column[row - 1]!) * scales[row]!;
    }
    surprise[0]! *= scales[0]!;
    return surprise;
  });
  return { surprises, logScale: scales.reduce((sum, scale) => sum + Math.log(scale), 0) };
}

/** `noCauses` has a column for each type and then one for the totals, with the baseline fitted. */
function fitEverySet(
  noCauses: Matrix,
  baseLogWeight: number,
  odds: readonly number[],
  days: number,
): Fit[] {
  const total = odds.length;
  const bestOdds = Math.max(...odds);
  const fits: Fit[] = [];

  const visit = (products: Matrix, causes: number[], logWeight: number): void => {
    if (causes.every((cause) => products[cause]![total]! >= SMALLEST_EFFECT)) {
      const unexplained = products[total]![total]! + USUAL_NOISE.days * USUAL_NOISE.variance;
      fits.push({
        effects: new Map(causes.map((cause) => [cause, products[cause]![total]!])),
        logWeight: logWeight - ((days - 1 + USUAL_NOISE.days) / 2) * Math.log(unexplained),
      });
    }
    for (let cause = Math.max(-1, ...causes) + 1; cause < total; cause++) {
      const expecting = withUsualEffect(products, cause, total);
      const prior = odds[cause]! * (causes.length > 0 ? FURTHER_TRIGGER_ODDS / bestOdds : 1);
      // A free slope fits anything a little better, and pays for that here.
      const freedomCost = Math.sqrt(USUAL_EFFECT.days / expecting[cause]![cause]!);
      visit(
        fitColumn(expecting, cause),
        [...causes, cause],
        logWeight + Math.log(prior * freedomCost),
      );
    }
  };
  visit(noCauses, [], baseLogWeight);
  return fits;
}

/** Adds an imagined row on which a full dose has the usual effect. It also keeps the fit solvable. */
function withUsualEffect(products: Matrix, cause: number, total: number): Matrix {
  const imagined = products.map(() => 0);
  imagined[cause] = 1;
  imagined[total] = USUAL_EFFECT.points;
  return products.map((row, i) =>
    imagined[i] === 0
      ? row
      : row.map((value, j) => value + USUAL_EFFECT.days * imagined[i]! * imagined[j]!),
  );
}
