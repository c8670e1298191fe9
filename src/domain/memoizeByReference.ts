/** Caches one result for each immutable argument, for as long as that argument is alive. */
export function memoizeByReference<Argument extends object, Result>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const cache = new WeakMap<Argument, Result>();
  return (argument) => {
    let result = cache.get(argument);
    if (result === undefined) {
      result = compute(argument);
      cache.set(argument, result);
    }
    return result;
  };
}
