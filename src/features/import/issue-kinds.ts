import type { Tone } from '@/components/ui/tone';

/** The lists of an ImportResult, most serious first. */
export const ISSUE_KIND_NAMES = ['failures', 'duplicates', 'warnings'] as const;

export const ISSUE_KINDS: Record<
  (typeof ISSUE_KIND_NAMES)[number],
  { label: string; tone: Tone; explanation: string }
> = {
  failures: {
    label: 'Failed',
    tone: 'error',
    explanation: "These weren't added. Correct them in the file and import it again.",
  },
  duplicates: {
    label: 'Skipped',
    tone: 'neutral',
    explanation: 'These are duplicates. The books you had are unchanged.',
  },
  warnings: {
    label: 'Warnings',
    tone: 'accent',
    explanation: "These were added, but a detail couldn't be read.",
  },
};
