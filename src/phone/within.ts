/** What `work` gives, or null if it takes longer than `ms`. */
export function within<Result>(ms: number, work: Promise<Result>): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), ms);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
