/**
 * Returns `shownIds` with a random candidate appended. No candidate repeats until all were shown,
 * and a new cycle never starts with the one shown last. `randomFraction` is in [0, 1).
 */
export function drawNextRead(
  candidateIds: readonly string[],
  shownIds: readonly string[],
  randomFraction: number,
): readonly string[] {
  const shownIdSet = new Set(shownIds);
  const unseenIds = candidateIds.filter((id) => !shownIdSet.has(id));
  if (unseenIds.length > 0) return [...shownIds, sampleId(unseenIds, randomFraction)];

  const lastId = shownIds[shownIds.length - 1];
  const eligibleIds = candidateIds.filter((id) => id !== lastId);
  if (eligibleIds.length === 0) return shownIds;
  const otherShownIds = shownIds.filter((id) => !candidateIds.includes(id));
  return [...otherShownIds, sampleId(eligibleIds, randomFraction)];
}

function sampleId(ids: readonly string[], randomFraction: number): string {
  const id = ids[Math.floor(randomFraction * ids.length)];
  if (id === undefined) throw new RangeError(`randomFraction ${randomFraction} is outside [0, 1)`);
  return id;
}
