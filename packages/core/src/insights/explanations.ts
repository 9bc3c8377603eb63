import type { DoseTable } from './doses';

export const P = {
  rhos: [0.3, 0.55, 0.8],
  rw: [0.45, 0.45, 0.1],
  m: 5,
  lam: 0.3,
  nu: 4,
  s2: 2,
  min: 1,
};

export interface Explanation {
  causes: number[];
  weight: number;
}
type Matrix = number[][];

export function weighExplanations({ gaps, totals, doses }: DoseTable): Explanation[] {
  const k = doses.length;
  const columns = [...doses.map(fill), totals, totals.map(() => 1)];
  const out: Explanation[] = [];
  P.rhos.forEach((rho, r) => {
    const kept = gaps.map((gap) => rho ** gap);
    const scale = kept.map((c) => Math.sqrt((1 - rho * rho) / (1 - c * c)));
    const white = columns.map((c) => c.map((v, i) => (v - kept[i]! * (c[i - 1] ?? 0)) * scale[i]!));
    const g = white.map((a) => white.map((b) => a.reduce((s, v, i) => s + v * b[i]!, 0)));
    const base =
      Math.log(P.rw[r]!) +
      scale.reduce((s, v) => s + Math.log(v), 0) -
      Math.log(g[k + 1]![k + 1]!) / 2;
    const visit = (m: Matrix, causes: number[], log: number): void => {
      if (causes.every((c) => m[c]![k]! >= P.min))
        out.push({
          causes,
          weight: log - ((totals.length - 1 + P.nu) / 2) * Math.log(m[k]![k]! + P.nu * P.s2),
        });
      for (let c = (causes.at(-1) ?? -1) + 1; c < k; c++) {
        const n = m.map((row) => [...row]);
        n[c]![c]! += P.lam;
        n[c]![k]! += P.lam * P.m;
        n[k]![c]! += P.lam * P.m;
        n[k]![k]! += P.lam * P.m * P.m;
        visit(eliminate(n, c), [...causes, c], log - Math.log(k) + Math.log(P.lam / n[c]![c]!) / 2);
      }
    };
    visit(eliminate(g, k + 1), [], base);
  });
  const best = Math.max(...out.map((e) => e.weight));
  const sum = out.reduce((s, e) => s + Math.exp(e.weight - best), 0);
  return out.map((e) => ({ causes: e.causes, weight: Math.exp(e.weight - best) / sum }));
}

function eliminate(m: Matrix, p: number): Matrix {
  const pivot = m[p]!.map((v) => v / m[p]![p]!);
  return m.map((row, i) => (i === p ? pivot : row.map((v, j) => v - row[p]! * pivot[j]!)));
}

function fill(column: (number | null)[]): number[] {
  const known = column.filter((v) => v !== null);
  const mean = known.reduce((a, b) => a + b, 0) / known.length;
  return column.map((v) => v ?? mean);
}
