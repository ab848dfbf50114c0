type ParsedPrice =
  | { status: 'valid'; amount: number }
  /** The only separator is followed by three digits, so it may group thousands or start decimals. */
  | { status: 'ambiguous'; groupedAmount: number; decimalAmount: number }
  | { status: 'empty' | 'invalid' | 'tooManyDecimals' };

const CURRENCY_PATTERN = /^€|(€|eur|euros?)$/i;
/** Spanish handwriting marks decimals with an apostrophe, which keyboards type in several forms. */
const APOSTROPHE_PATTERN = /['’‘´`]/g;
const AMBIGUOUS_PATTERN = /^([1-9]\d{0,2})[.,](\d{3})$/;
/** Matches "1 200", "1.200,50" and "1,200.50". The first group is the thousands separator. */
const GROUPED_PATTERN = /^[1-9]\d{0,2}([.,\s])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;
const DECIMAL_PATTERN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
const MAX_DECIMAL_COUNT = 2;

/** Parses an amount in euros with any decimal separator, whatever the app's language. */
export function parsePrice(typedText: string): ParsedPrice {
  const text = typedText
    .trim()
    .replace(CURRENCY_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, ',')
    .trim();
  if (text === '') return { status: 'empty' };

  const ambiguousMatch = AMBIGUOUS_PATTERN.exec(text);
  if (ambiguousMatch) {
    const [, head, tail] = ambiguousMatch;
    return {
      status: 'ambiguous',
      groupedAmount: Number(head + tail),
      decimalAmount: Number(`${head}.${tail.slice(0, MAX_DECIMAL_COUNT)}`),
    };
  }

  const groupSeparator = GROUPED_PATTERN.exec(text)?.[1];
  const match = DECIMAL_PATTERN.exec(groupSeparator ? text.replaceAll(groupSeparator, '') : text);
  if (!match) return { status: 'invalid' };

  const [, integerDigits, decimalDigits = ''] = match;
  return decimalDigits.length > MAX_DECIMAL_COUNT
    ? { status: 'tooManyDecimals' }
    : { status: 'valid', amount: Number(`${integerDigits}.${decimalDigits}`) };
}
