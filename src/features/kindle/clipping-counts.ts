import type { ParsedClippings } from '@/domain/kindle/parse-clippings';
import type { KindleImportPlan } from '@/domain/kindle/plan-kindle-import';
import { formatCount } from '@/domain/text/format-number';

export function describeAdditions(quoteCount: number, noteCount: number): string {
  return formatNonZeroCounts([
    [quoteCount, 'quote'],
    [noteCount, 'note'],
  ]).join(' and ');
}

export function describeSkippedEntries(parsed: ParsedClippings, plan: KindleImportPlan): string {
  const counts = formatNonZeroCounts([
    [plan.duplicateCount, 'already saved or removed', 'already saved or removed'],
    [plan.supersededCount, 'replaced highlight'],
    [parsed.bookmarkCount, 'bookmark'],
    [parsed.unreadableCount, 'entry without text', 'entries without text'],
  ]);
  return counts.length === 0 ? 'Nothing is skipped.' : `Skipped: ${counts.join(', ')}.`;
}

function formatNonZeroCounts(counts: Parameters<typeof formatCount>[]): string[] {
  return counts
    .filter(([count]) => count > 0)
    .map((countArguments) => formatCount(...countArguments));
}
