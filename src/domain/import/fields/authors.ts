import { NAME_SUFFIX_PATTERN } from '../../text/name-suffix';
import { splitWords } from '../../text/split-words';

const SUFFIX_ONLY_PATTERN = new RegExp(`^${NAME_SUFFIX_PATTERN.source}$`, 'i');
const FINAL_PARENTHESES_PATTERN = /\([^()]+\)$/;
// Singular forms.
const ROLE_WORDS = new Set(
  splitWords(`
    adaptation adapted adapter afterword annotation annotator artist colorist colourist commentary
    compiler contributor cover designer ed edited editor epilogue foreword illustrated
    illustration illustrator inker introduction letterer narrated narrator note penciler penciller
    performer photographer preface prologue reader reading trans translated translation translator
    traducteur traductor tradutor traduttore ubersetzer ubersetzerin vertaler
  `),
);

/** Rejoins a suffix that a comma-separated list has split from its name: `King`, `Jr.`. */
export function joinNameSuffixes(names: readonly string[]): string[] {
  const joinedNames: string[] = [];
  for (const name of names) {
    const isSuffix = joinedNames.length > 0 && SUFFIX_ONLY_PATTERN.test(name);
    joinedNames.push(isSuffix ? `${joinedNames.pop()}, ${name}` : name);
  }
  return joinedNames;
}

/** False for a contributor such as `Name (Translator)`, and for Calibre's placeholder. */
export function isAuthorName(name: string): boolean {
  return name.toLowerCase() !== 'unknown' && !(name.endsWith(')') && hasRole(name));
}

/** Parentheses can also hold another form of the name, as in `Liu Cixin (刘慈欣)`. */
function hasRole(name: string): boolean {
  const annotation = FINAL_PARENTHESES_PATTERN.exec(name)?.[0] ?? '';
  return splitWords(annotation).some(
    (word) => ROLE_WORDS.has(word) || ROLE_WORDS.has(word.replace(/s$/, '')),
  );
}
