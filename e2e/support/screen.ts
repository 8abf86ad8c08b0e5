import { expect, type Locator, type Page } from '@playwright/test'

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last()
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).click()
}

export async function openTab(page: Page, name: 'Home' | 'History' | 'Skills'): Promise<void> {
  await page.getByRole('tab', { name }).click()
}

/** Matches visible text and accessible labels. Screens lower in the stack stay in the page. */
export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  const matches = page.getByText(text).or(page.getByLabel(text))
  await expect(matches.filter({ visible: true }).first()).toBeVisible()
}

/** The figure in the `NumberRow` or `Statistic` that has this label. */
export function getFigure(page: Page, label: string): Locator {
  const labelElement = page.getByText(label, { exact: true }).filter({ visible: true })
  return labelElement.locator('+ *')
}

/** Runs in the page. A real offline context would also cut the app off from Metro. */
export function reportOffline(): void {
  Object.defineProperty(navigator, 'onLine', { value: false, configurable: true })
  window.dispatchEvent(new Event('offline'))
}

/** Signs in from Welcome. A `subject` that the server has not seen becomes a new user. */
export async function signIn(page: Page, subject: string): Promise<void> {
  await pressButton(page, 'Continue with Google')
  await page.getByRole('textbox', { name: 'Separate account name' }).fill(subject)
  await pressButton(page, 'New user')
}
