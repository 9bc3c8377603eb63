export type Matrix = number[][];

/** The dot product of every pair of columns: all that a least-squares fit needs of the rows. */
export function crossProducts(columns: readonly (readonly number[])[]): Matrix {
  const products: Matrix = [];
  columns.forEach((a, i) => {
    products.push(columns.map((b, j) => (j < i ? products[j]![i]! : dot(a, b))));
  });
  return products;
}

function dot(a: readonly number[], b: readonly number[]): number {
  let sum = 0;
  for (let row = a.length - 1; row >= 0; row--) sum += a[row]! * b[row]!;
  return sum;
}

/**
 * Adds a column to the fit, by one step of Gauss–Jordan elimination. Afterwards `[x][y]` is the
 * slope of y on any fitted column x, and `[y][y]` is the sum of squares that is left in y.
 */
export function fitColumn(products: Matrix, column: number): Matrix {
  const pivot = products[column]!;
  const slopes = pivot.map((value) => value / pivot[column]!);
  return products.map((row, i) =>
    i === column ? slopes : row.map((value, j) => value - row[column]! * slopes[j]!),
  );
}
