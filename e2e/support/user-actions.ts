import type { Page } from '@playwright/test';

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
