/** One number for each logged day. */
export type Column = Float64Array;

/** A squared length that is only rounding error. */
export const NEGLIGIBLE = 1e-9;

export function dot(one: Column, other: Column): number {
  let sum = 0;
  for (let row = one.length - 1; row >= 0; row--) sum += (one[row] ?? 0) * (other[row] ?? 0);
  return sum;
}

/** Takes out of `column`, in place, its least-squares fit on an orthonormal basis. */
export function removeFit(column: Column, basis: readonly Column[]): Column {
  for (const unit of basis) {
    const weight = dot(column, unit);
    for (let row = column.length - 1; row >= 0; row--) {
      column[row] = (column[row] ?? 0) - weight * (unit[row] ?? 0);
    }
  }
  return column;
}

/**
 * Gram–Schmidt, in place, dropping columns that add nothing. `logVolume` is the log determinant
 * of XᵀX.
 */
export function orthonormalise(columns: readonly Column[]) {
  const basis: Column[] = [];
  let logVolume = 0;
  for (const column of columns) {
    removeFit(column, basis);
    const squares = dot(column, column);
    if (squares < NEGLIGIBLE) continue;
    const length = Math.sqrt(squares);
    for (let row = column.length - 1; row >= 0; row--) column[row] = (column[row] ?? 0) / length;
    basis.push(column);
    logVolume += Math.log(squares);
  }
  return { basis, logVolume };
}
