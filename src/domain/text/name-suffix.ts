/** Matches a suffix such as `Jr.`. It has no anchors, so that other patterns can embed `source`. */
export const NAME_SUFFIX_PATTERN = /(?:jr|sr|ii|iii|iv|ph\.?d|m\.?d)\.?/i;
