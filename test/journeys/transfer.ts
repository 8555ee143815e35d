import type { FakeServices } from '../fakes/create-fake-services';
import { pressButton, selectTab } from '../user-actions';

/** Opens Import and picks a file. `size` overrides the content's length. */
export async function pickImportFile(
  services: FakeServices,
  content: string | Uint8Array,
  size?: number,
) {
  services.filePicker.setFile('export.csv', content, size);
  await selectTab('Profile');
  await pressButton('Import');
  await pressButton('Choose a file');
}

export async function openBackupScreen() {
  await selectTab('Profile');
  await pressButton('Export and backup');
}

export async function pickBackupFile(
  services: FakeServices,
  content: string | Uint8Array,
  size?: number,
) {
  services.filePicker.setFile('backup.zip', content, size);
  await openBackupScreen();
  await pressButton('Restore from a file');
}
