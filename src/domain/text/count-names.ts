interface NameFrequency {
  name: string;
  count: number;
}

/** Names with the same key count as one, under the first spelling. The default key ignores case. */
export function countNames(
  names: readonly string[],
  getKey = (name: string): string => name.toLowerCase(),
): NameFrequency[] {
  const frequencyByKey = new Map<string, NameFrequency>();
  for (const name of names) {
    const key = getKey(name);
    const frequency = frequencyByKey.get(key);
    if (frequency === undefined) frequencyByKey.set(key, { name, count: 1 });
    else frequency.count += 1;
  }
  return [...frequencyByKey.values()];
}
