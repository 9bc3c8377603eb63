/** Settles as `work` does, or with `late` once `milliseconds` have passed. The work goes on. */
export function withDeadline<T>(work: Promise<T>, milliseconds: number, late: T): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(late), milliseconds);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
