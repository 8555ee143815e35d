/** Caches `compute` by its argument. A column repeats its dates, statuses and ratings. */
export function memoize<Result extends NonNullable<unknown> | null>(
  compute: (text: string) => Result,
): (text: string) => Result {
  const resultByText = new Map<string, Result>();
  return (text) => {
    const cachedResult = resultByText.get(text);
    if (cachedResult !== undefined) return cachedResult;
    const result = compute(text);
    resultByText.set(text, result);
    return result;
  };
}
