import { AccessibilityInfo } from 'react-native';

import type { FoxHeadingProps } from '@/components/fox/fox-heading';
import type { ScanResult } from '@/domain/sharing/snapshot-lookup';
import { type HapticKind, playHaptic } from '@/lib/haptics';

export const SCAN_HEADINGS: Record<ScanResult['kind'], FoxHeadingProps> = {
  wishlist: {
    pose: 'celebrating',
    title: 'On wishlist',
    titleColor: 'accent',
    message: "They'd love this one.",
  },
  owned: {
    pose: 'reading',
    title: 'Already owned',
    titleColor: 'primary',
    message: 'Best to pick another.',
  },
  notFound: { pose: 'searching', title: 'Not found', message: "This ISBN isn't on their list." },
  notIsbn: {
    pose: 'searching',
    title: "This isn't a book barcode",
    message: 'Look for one that starts with 978 or 979.',
  },
};

const SCAN_HAPTICS: Record<ScanResult['kind'], HapticKind> = {
  wishlist: 'success',
  owned: 'warning',
  notFound: 'mainAction',
  notIsbn: 'error',
};

/** Reports a scan result through haptic feedback and the screen reader. */
export function announceScanResult({ kind }: ScanResult): void {
  playHaptic(SCAN_HAPTICS[kind]);
  AccessibilityInfo.announceForAccessibility(SCAN_HEADINGS[kind].title);
}
