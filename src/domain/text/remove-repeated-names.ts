/** Keeps the first of the names that have the same key. The default key ignores case. */
export function removeRepeatedNames(
  names: readonly string[],
  getKey = (name: string): string => name.toLowerCase(),
): string[] {
  if (names.length < 2) return names.slice();
  const nameByKey = new Map<string, string>();
  for (const name of names) {
    const key = getKey(name);
    if (!nameByKey.has(key)) nameByKey.set(key, name);
  }
  return Array.from(nameByKey.values());
}
