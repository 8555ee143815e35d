import type { FileChooser, Page } from '@playwright/test';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

// The last match is the topmost: a sheet or dialog is rendered after the screen beneath it.
export async function pressControl(page: Page, role: Role, name: Name) {
  await page.getByRole(role, { name, exact: true }).last().click();
}

export async function pressButton(page: Page, name: Name) {
  await pressControl(page, 'button', name);
}

export async function selectTab(page: Page, name: Name) {
  await pressControl(page, 'tab', name);
}

export async function fillField(page: Page, label: Name, text: string) {
  await page
    .getByLabel(label, { exact: true })
    .and(page.locator('input, textarea'))
    .last()
    .fill(text);
}

/** Presses a button that opens the file or photo picker, and picks `file`. */
export async function chooseFile(
  page: Page,
  buttonName: Name,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

export async function scanBarcode(page: Page, barcode: string) {
  await fillField(page, 'Simulated barcode', barcode);
  await page.keyboard.press('Enter');
}

export async function dismissSheet(page: Page) {
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 4, y: 4 } });
}
