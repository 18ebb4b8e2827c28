import {
  CURRENCIES,
  decimalSchema,
  formatDecimalInput,
  formatMoney,
  parseCalendarDate,
  parseDecimal,
  parseMoney,
} from '@cuemark/domain';
import Decimal from 'decimal.js';
import fc from 'fast-check';

describe('parseMoney', () => {
  test.each([
    ['350000', '350000'],
    ['$350,000', '350000'],
    ['350.000,00', '350000'],
    ['350\u202f000,5', '350000.5'],
    ["350'000", '350000'],
    ['3,50,000', '350000'],
    ['350k', '350000'],
    ['1.25M', '1250000'],
    ['1,5 million', '1500000'],
    ['US$ 19.90', '19.9'],
    ['350000 usd', '350000'],
    ['1.234.567', '1234567'],
    ['3.5E+05', '350000'],
    ['0.125', '0.125'],
    ['007', '7'],
    ['３５０', '350'],
  ])('reads %s as %s', (text, value) => {
    expect(parseMoney(text, 'USD')).toEqual({ kind: 'parsed', value });
  });

  test.each([
    ['about 5', 'Enter a number'],
    ['1,23,4', 'Enter a number'],
    ['300-400', 'Enter a number'],
    ['5 constructor', 'Enter a number'],
    ['-5', 'negative'],
    ['€350', 'in €, but the workspace uses USD'],
    ['1e15', 'too large'],
    ['0.00001', 'decimal places'],
    ['9'.repeat(100_000), 'Enter a number'],
  ])('refuses input %#', (text, message) => {
    expect(parseMoney(text, 'USD')).toEqual({ kind: 'invalid', message: expect.stringContaining(message) });
  });

  test('names both readings of an ambiguous amount, until a separator is given', () => {
    expect(parseMoney('350.000', 'USD')).toEqual({
      kind: 'ambiguous',
      message: expect.stringContaining('350000 or 350.0000'),
    });
    expect(parseMoney('350.000', 'USD', ',')).toMatchObject({ value: '350000' });
    expect(parseMoney('350.000', 'USD', '.')).toMatchObject({ value: '350' });
  });

  test('reads back every formatted amount', () => {
    const amountArbitrary = fc
      .bigInt(0n, 10n ** 15n - 1n)
      .chain((digits) => fc.nat(4).map((places) => new Decimal(`${digits}e-${places}`).toFixed()));
    fc.assert(
      fc.property(
        amountArbitrary,
        fc.constantFrom(...CURRENCIES),
        fc.constantFrom('.', ',', null),
        (value, { code }, separator) => {
          expect(parseMoney(formatMoney(value, code), code, '.')).toEqual({ kind: 'parsed', value });
          expect(parseDecimal(formatDecimalInput(value), separator)).toEqual({ kind: 'parsed', value });
        },
      ),
      { seed: 1, numRuns: 500, examples: [['1.234', CURRENCIES[0], null]] },
    );
  });

  test('returns only storable amounts', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(..."0019.,' ke-$") }), (text) => {
        const result = parseMoney(text, 'USD');
        return result.kind !== 'parsed' || decimalSchema.safeParse(result.value).success;
      }),
      { seed: 2, numRuns: 3000 },
    );
  });
});

describe('parseCalendarDate', () => {
  test.each([
    '2027-01-31',
    '2027/1/31',
    '20270131',
    '31.01.2027',
    '1/31/27',
    '31-Jan-27',
    'January 31st, 2027',
    'Sun, 31 Jan 2027',
    '2027-01-31T23:30:00-08:00',
  ])('reads %s', (text) => {
    expect(parseCalendarDate(text)).toEqual({ kind: 'parsed', value: '2027-01-31' });
  });

  test.each(['2027-02-30', '46418', 'tomorrow', '13/13/2027'])('refuses %s', (text) => {
    expect(parseCalendarDate(text).kind).toBe('invalid');
  });

  test('needs an order for 01/02/2027', () => {
    expect(parseCalendarDate('01/02/2027').kind).toBe('ambiguous');
    expect(parseCalendarDate('01/02/2027', 'day_first')).toMatchObject({ value: '2027-02-01' });
    expect(parseCalendarDate('01/02/2027', 'month_first')).toMatchObject({ value: '2027-01-02' });
  });
});
