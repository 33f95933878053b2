/** Numbers read the same in every locale: a comma for thousands and a point for decimals. */
export function grouped(value: number | string): string {
  return String(value).replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** At most this many decimals, without trailing zeros. */
export function rounded(value: number, decimals: number): string {
  'worklet';
  return String(Number(value.toFixed(decimals)));
}
