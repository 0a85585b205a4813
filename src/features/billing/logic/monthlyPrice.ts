const MONTHS_PER_YEAR = 12;
/** A number with its group and decimal separators. */
const AMOUNT = /\d(?:[\d.,'’\s]*\d)?/;

interface YearlyPrice {
  price: number;
  currency: string;
  displayPrice: string;
}

/** Formats a twelfth of `price` with the currency symbol of `displayPrice`. Intl writes "CN¥" where a store writes "¥". */
export function formatMonthlyPrice(
  {price, currency, displayPrice}: YearlyPrice,
  language: string,
): string {
  const monthlyPrice = price / MONTHS_PER_YEAR;
  const formattedPrice = new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
    ...(Number.isInteger(monthlyPrice) && {minimumFractionDigits: 0}),
  }).format(monthlyPrice);
  const amount = AMOUNT.exec(formattedPrice)?.[0];
  return amount && AMOUNT.test(displayPrice)
    ? displayPrice.replace(AMOUNT, amount)
    : formattedPrice;
}
