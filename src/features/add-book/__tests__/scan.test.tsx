import { screen } from '@testing-library/react-native';
import { useLayoutEffect, useState } from 'react';

import type { PermissionStatus } from '@/services/permission-status';
import { buildBook } from '@test/builders/book';
import { advanceTime, setOnline, suspendApp } from '@test/device-events';
import { createFakeServices } from '@test/fakes/create-fake-services';
import { openAddBook, scanBarcodes } from '@test/journeys/add-book';
import { SALT_ROADS_ISBN, UNKNOWN_ISBN } from '@test/sample-isbns';
import { fillField, pressAsyncButton, pressButton } from '@test/user-actions';

async function openScanWithPermission(permissionStatus: PermissionStatus) {
  const services = createFakeServices();
  services.barcodeScanner.permissionStatus = permissionStatus;
  return openAddBook('Scan', { services });
}

describe('a scan', () => {
  it('prefills the form from the catalogue', async () => {
    const { services } = await openAddBook('Scan');

    await scanBarcodes(services, SALT_ROADS_ISBN);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Salt Roads');
  });

  it('opens the form with the title focused for an ISBN that the catalogue lacks', async () => {
    const { services } = await openAddBook('Scan');

    await scanBarcodes(services, UNKNOWN_ISBN);

    expect(screen.getByText('Not in the catalogue')).toBeOnTheScreen();
    expect(screen.getByLabelText('ISBN')).toHaveDisplayValue(UNKNOWN_ISBN);
    expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', true);
  });

  it.each(['0012345678905', '012345678905'])(
    'rejects %s and offers ISBN entry',
    async (barcode) => {
      const { services } = await openAddBook('Scan');

      await scanBarcodes(services, barcode);

      expect(screen.getByText("This isn't a book barcode")).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Type the ISBN' })).toBeOnTheScreen();
    },
  );

  it('is saved for later while offline', async () => {
    const { services, readLibrary } = await openAddBook('Scan');
    await setOnline(services, false);

    await scanBarcodes(services, SALT_ROADS_ISBN);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(readLibrary().pendingIsbns).toMatchObject([{ isbn13: SALT_ROADS_ISBN }]);
  });

  it('is retried from the toast that follows a timeout', async () => {
    const { services } = await openAddBook('Scan');
    services.server.setNetworkCondition('unresponsive');
    await scanBarcodes(services, SALT_ROADS_ISBN);
    await advanceTime(10_000);
    services.server.setNetworkCondition('online');

    await pressAsyncButton('Retry');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Salt Roads');
  });

  it('is looked up once while the barcode stays in view', async () => {
    const { services } = await openAddBook('Scan');
    services.server.setNetworkCondition('unreachable');

    await scanBarcodes(services, SALT_ROADS_ISBN, SALT_ROADS_ISBN, SALT_ROADS_ISBN);

    expect(services.server.requests).toHaveLength(1);
  });

  it('adds a second copy of a library book after one warning', async () => {
    const books = [buildBook({ isbn13: SALT_ROADS_ISBN })];
    const { services, readLibrary } = await openAddBook('Scan', { books });
    await scanBarcodes(services, SALT_ROADS_ISBN);
    await pressButton('Add a second copy');

    await pressAsyncButton('Save');

    expect(readLibrary().books).toHaveLength(2);
  });
});

describe('the camera', () => {
  it('turns the torch on', async () => {
    const { services } = await openAddBook('Scan');

    await pressButton('Turn torch on');

    expect(services.barcodeScanner.viewProps?.isTorchOn).toBe(true);
  });

  it('is released when another screen covers it', async () => {
    const { services } = await openAddBook('Scan');

    await pressAsyncButton('Photograph a shelf');

    expect(services.barcodeScanner.viewProps).toBeUndefined();
  });

  it("is created only after the previous screen's camera is destroyed", async () => {
    const events: string[] = [];
    const services = createFakeServices();
    services.barcodeScanner.ScannerView = function RecordingView() {
      useState(() => events.push('create'));
      useLayoutEffect(() => () => void events.push('destroy'), []);
      return <></>;
    };
    await openAddBook('Scan', { services });

    await pressAsyncButton('Scan several books');

    expect(events).toEqual(['create', 'destroy', 'create']);
  });

  it('reports a failed start', async () => {
    const { services } = await openAddBook('Scan');

    await services.barcodeScanner.emitMountError();

    expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
  });

  it('offers ISBN entry after a failed start', async () => {
    const { services } = await openAddBook('Scan');

    await services.barcodeScanner.emitMountError();

    expect(screen.getByRole('button', { name: 'Type the ISBN' })).toBeOnTheScreen();
  });

  it('is remounted by a retry after a failed start', async () => {
    const { services } = await openAddBook('Scan');
    const failedPreview = await screen.findByTestId('scanner-view');
    await services.barcodeScanner.emitMountError();

    await pressAsyncButton('Try again');

    expect(failedPreview).not.toBeOnTheScreen();
    expect(await screen.findByTestId('scanner-view')).toBeOnTheScreen();
  });

  it('is released while the app is in the background', async () => {
    await openAddBook('Scan');
    const preview = await screen.findByTestId('scanner-view');

    await suspendApp(5000);

    expect(preview).not.toBeOnTheScreen();
    expect(await screen.findByTestId('scanner-view')).toBeOnTheScreen();
  });

  it('starts once the reader grants the permission', async () => {
    const { services } = await openScanWithPermission('undetermined');

    await pressAsyncButton('Continue');

    expect(services.barcodeScanner.viewProps).toBeDefined();
  });

  it.each(['denied', 'blocked'] as const)('links to the settings when %s', async (status) => {
    const { services } = await openScanWithPermission(status);

    await pressButton('Open settings');

    expect(services.openSettings).toHaveBeenCalledTimes(1);
  });

  it('starts after the permission is granted in the settings', async () => {
    const { services } = await openScanWithPermission('blocked');
    services.barcodeScanner.permissionStatus = 'granted';

    await suspendApp(5000);

    expect(await screen.findByRole('button', { name: 'Turn torch on' })).toBeOnTheScreen();
  });
});

describe('ISBN entry', () => {
  it('looks up an ISBN-10 without the camera', async () => {
    await openScanWithPermission('blocked');
    await pressButton('Type the ISBN');
    await fillField('ISBN', '0-689-84533-2');

    await pressAsyncButton('Look up');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tehanu');
  });

  it('rejects text that is not an ISBN', async () => {
    await openAddBook('Scan');
    await pressButton('Type the ISBN');
    await fillField('ISBN', '12345');

    await pressAsyncButton('Look up');

    expect(screen.getByRole('alert')).toHaveTextContent(/An ISBN has 10 digits/);
  });
});
