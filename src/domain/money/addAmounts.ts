/** Throws rather than return a sum that has lost precision. */
export function addAmounts(firstMinor: number, secondMinor: number): number {
  const sumMinor = firstMinor + secondMinor;
  if (!Number.isSafeInteger(sumMinor)) {
    throw new RangeError(
      `firstMinor + secondMinor must be a safe integer, received ${firstMinor} and ${secondMinor}`,
    );
  }
  return sumMinor;
}
