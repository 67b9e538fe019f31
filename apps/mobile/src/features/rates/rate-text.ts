/** A rate to read, not to reckon with: "7.20" for 7.2, and six digits of a crossed rate's twelve. */
export function rateText(rate: string) {
  const places = Math.max(2, 5 - Math.floor(Math.log10(Number(rate))));
  return Number(rate)
    .toFixed(places)
    .replace(/(\.\d\d\d*?)0+$/, '$1');
}

/** How far `rate` is from `usual`, in percent. */
export const percentFrom = (usual: string, rate: string) => (Number(rate) / Number(usual) - 1) * 100;
