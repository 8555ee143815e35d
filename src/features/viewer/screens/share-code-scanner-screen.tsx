import { type ReactNode, useState } from 'react';

import { FoxHeading } from '@/components/fox/fox-heading';
import { ScannerScreen } from '@/components/scanner/scanner-screen';
import { Button } from '@/components/ui/button';
import { parseShareCode } from '@/domain/sharing/share-code';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { playHaptic } from '@/lib/haptics';

export function ShareCodeScannerScreen(): ReactNode {
  const navigation = useRootNavigation();
  const [hasInvalidScan, setHasInvalidScan] = useState(false);

  function handleScan(text: string): void {
    const code = parseShareCode(text);
    if (code === null) {
      playHaptic('warning');
      setHasInvalidScan(true);
    } else {
      playHaptic('success');
      navigation.replace('SharedShelf', { code });
    }
  }

  return (
    <ScannerScreen title="Scan a QR code" barcodeKind="qr" onScan={handleScan}>
      <FoxHeading
        pose="searching"
        title={hasInvalidScan ? "That isn't a Foxleaf shelf" : 'Point at their code'}
        message="They'll find it under Profile, Share a shelf."
      />
      <Button label="Type the code instead" variant="tonal" onPress={() => navigation.goBack()} />
    </ScannerScreen>
  );
}
