import type { ScannerCaptionProps } from '@/components/scanner/scanner-caption';

export const SCAN_CAPTIONS = {
  ready: { icon: 'barcode-outline', text: 'Point at the barcode on the back' },
  loading: { icon: 'search', text: 'Looking it up…' },
  notIsbn: { icon: 'alert-circle', text: "This isn't a book barcode" },
  alreadyScanned: { icon: 'copy', text: "You've already scanned this one" },
} satisfies Record<string, ScannerCaptionProps>;
