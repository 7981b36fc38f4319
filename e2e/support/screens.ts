import type { Locator, Page } from '@playwright/test';

export function getButton(
  scope: Page | Locator,
  name: string | RegExp,
): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getMap(page: Page): Locator {
  return page.getByRole('region', { name: 'Map of food trucks' });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function openSettings(page: Page): Promise<void> {
  await getButton(page, 'Account').click();
  await getButton(page, /^Settings/).click();
}

export async function openDashboard(page: Page): Promise<void> {
  await getButton(page, 'Account').click();
  await getButton(page, /^My trucks/).click();
}

export async function openCalendar(page: Page): Promise<void> {
  await openDashboard(page);
  await getButton(page, /^Appearances/).click();
}

/** Sets the date or time field called `label` to `value` (`YYYY-MM-DD` or `HH:mm`). */
export async function pickValue(
  page: Page,
  label: string,
  value: string,
): Promise<void> {
  await getButton(page, new RegExp(`^${label}, `)).click();
  const dialog = page.getByRole('dialog', { name: label });
  await dialog.getByLabel(label).fill(value);
  await getButton(dialog, 'Done').click();
}
