import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { splitByMatches } from '@/domain/text/split-by-matches';
import { createThemedStyles } from '@/providers/theme-context';

interface HighlightedTextProps {
  text: string;
  /** Normalized search terms. */
  terms: readonly string[];
}

/** The content of a Text, whose style it inherits, with the matches of `terms` highlighted. */
export function HighlightedText({ text, terms }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  if (terms.length === 0) return text;
  return splitByMatches(text, terms).map((segment, index) => (
    <Text key={index} style={segment.isMatch && styles.match}>
      {segment.text}
    </Text>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  match: { color: colors.accent, backgroundColor: colors.accentContainer },
}));
