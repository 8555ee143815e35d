/** Counts code points, so that an emoji or a rare Chinese character counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Keeps the first `maxLength` code points, so it never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join('');
}
