/** The returned function formats kuruş as lira, without decimals for a whole amount. */
export function createPriceFormatter(locale: string): (priceKurus: number) => string {
  const format = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: 'TRY',
    currencyDisplay: 'narrowSymbol',
    trailingZeroDisplay: 'stripIfInteger',
  });
  return (priceKurus) => format.format(priceKurus / 100);
}
