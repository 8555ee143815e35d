const ROLE_PATTERN = /\([^()]+\)$/;
const NAME_SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv|ph\.?d|m\.?d)\.?$/i;

/** Rejoins a suffix that a comma-separated list has split from its name: `King`, `Jr.`. */
export function joinNameSuffixes(names: readonly string[]): string[] {
  const joinedNames: string[] = [];
  for (const name of names) {
    const isSuffix = joinedNames.length > 0 && NAME_SUFFIX_PATTERN.test(name);
    joinedNames.push(isSuffix ? `${joinedNames.pop()}, ${name}` : name);
  }
  return joinedNames;
}

/** False for a contributor such as `Name (Translator)`, and for Calibre's placeholder. */
export function isAuthorName(name: string): boolean {
  return name.toLowerCase() !== 'unknown' && !(name.endsWith(')') && ROLE_PATTERN.test(name));
}
