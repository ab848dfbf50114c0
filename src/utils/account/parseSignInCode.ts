import { LIMITS } from '@/constants/contract.generated';

const CODE_PATTERN = new RegExp(`\\b\\d(?:[\\s-]?\\d){${LIMITS.signInCodeLength - 1}}\\b`);

/**
 * Returns the digits to show after the input changed from `previousCode` to `text`. A pasted or
 * autofilled code replaces the digits typed before it, even if other text surrounds it. A digit
 * typed after a complete code, which the API has refused, starts a new code.
 */
export function parseSignInCode(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const isNewCode = previousCode.length === LIMITS.signInCodeLength && /\d/.test(insertedText);
  const code = CODE_PATTERN.exec(insertedText)?.[0] ?? (isNewCode ? insertedText : text);
  return code.replace(/\D/g, '').slice(0, LIMITS.signInCodeLength);
}
