import { App } from '@/app';
import type { Services } from '@/services/services';
import { type ReactNode, useState } from 'react';

import { DevMenu } from './dev-menu';
import type { FakeBilling } from './fake-billing';
import { generateLibrary } from './sample-library/generated-library';
import { type LibrarySeed, seedStorage } from './sample-library/library-seed';
import { createSampleLibrary } from './sample-library/sample-library';

const GENERATED_BOOK_COUNT = 1500;
const BILLING_DELAY_MS = 15_000;

interface DevAppProps {
  services: Services;
  billing: FakeBilling;
  isMenuHidden?: boolean;
}

/** The app with a menu that loads sample data and controls the fake store. */
export function DevApp({ services, billing, isMenuHidden = false }: DevAppProps): ReactNode {
  const [launchCount, setLaunchCount] = useState(0);

  function relaunchApp(): void {
    setLaunchCount(launchCount + 1);
  }

  function loadLibrary(seed: LibrarySeed): void {
    services.storage.getAllKeys().forEach((key) => services.storage.remove(key));
    services.files.delete('backups');
    seedStorage(services.storage, seed);
    relaunchApp();
  }

  function delayBilling(delayMs: number): void {
    billing.setResponseDelay(delayMs);
    relaunchApp();
  }

  const commands = {
    'Replace with the sample library': () => loadLibrary(createSampleLibrary(new Date())),
    [`Replace with ${GENERATED_BOOK_COUNT} generated books`]: () =>
      loadLibrary(generateLibrary(GENERATED_BOOK_COUNT, new Date())),
    'Erase the library': () => loadLibrary({}),
    'Billing: grant Pro': () => billing.grantPro(),
    'Billing: refuse Pro': () => billing.refusePro(),
    'Billing: delay answers': () => delayBilling(BILLING_DELAY_MS),
    'Billing: answer at once': () => delayBilling(0),
  } satisfies Record<string, () => void>;

  return (
    <>
      <App key={launchCount} services={services} />
      {!isMenuHidden && <DevMenu commands={commands} />}
    </>
  );
}
