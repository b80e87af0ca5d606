const CONTROL_CHARACTER_PATTERN = /(?![\t\n\r])\p{Cc}/u;

/** Applies the server's rules for typed text, which a queued write would otherwise fail much later. */
export function findTextError(
  text: string,
  maxLength: number,
): string | undefined {
  if (text.trim().length > maxLength) {
    return `Keep this to ${maxLength} characters or fewer.`;
  }
  if (CONTROL_CHARACTER_PATTERN.test(text)) {
    return 'This contains a hidden character that we cannot save. Try typing it again.';
  }
  return undefined;
}
