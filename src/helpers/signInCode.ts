export const CODE_DIGIT_COUNT = 6;

/** Returns the code in the input's `text`. A whole code pasted after `previousCode` replaces it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const isPastedAtEnd =
    digits.startsWith(previousCode) &&
    digits.length >= previousCode.length + CODE_DIGIT_COUNT;
  const startIndex = isPastedAtEnd ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + CODE_DIGIT_COUNT);
}
