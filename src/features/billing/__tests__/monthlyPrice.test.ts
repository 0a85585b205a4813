import {formatMonthlyPrice} from '../logic/monthlyPrice';

it.each([
  ['¥168', 168, 'CNY', '¥14'],
  ['US$29.99', 29.99, 'USD', 'US$2.50'],
  ['₩39,000', 39_000, 'KRW', '₩3,250'],
  ['1 200,00 Kč', 1200, 'CZK', '100 Kč'],
])(
  'keeps the currency symbol of %s',
  (displayPrice, price, currency, expected) => {
    expect(formatMonthlyPrice({price, currency, displayPrice}, 'en')).toBe(
      expected,
    );
  },
);

it('uses the symbol of Intl if the store writes no ASCII digits', () => {
  const yearlyPrice = {price: 24, currency: 'USD', displayPrice: '٢٤ US$'};
  expect(formatMonthlyPrice(yearlyPrice, 'en')).toBe('$2');
});
