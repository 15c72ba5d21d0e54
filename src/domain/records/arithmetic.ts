/** Returns null when `values` is empty. */
export function calculateMean(values: number[], fractionDigits: number): number | null {
  if (values.length === 0) return null;
  const sum = values.reduce((total, value) => total + value, 0);
  return roundHalfUp(sum / values.length, fractionDigits);
}

/** Use it before formatting: Hermes rounds a half up on Android, and to the even digit on iOS. */
export function roundHalfUp(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  // `toPrecision` removes the binary error that would put an exact half just below itself.
  return Math.round(Number((value * scale).toPrecision(12))) / scale;
}
