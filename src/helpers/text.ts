/** Returns "1 day" or "3 days". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function splitSentences(text: string): string[] {
  return text.replace(/\. (?=[A-Z])/g, '.\n').split('\n');
}
