import { expect, type Locator, type Page } from '@playwright/test';
import { scoreName, type Score } from '@/domain/score';

/**
 * Leaves out what a search by role leaves out. Other tabs, the screens below this one, neighbouring
 * months and a sheet's measuring copy are all in the page, and some of them count as visible.
 */
const inView = (locator: Locator) =>
  locator.locator('xpath=self::*[not(ancestor-or-self::*[@aria-hidden="true"])]').visible();

export const shown = (scope: Page | Locator, text: string | RegExp, options?: { exact: boolean }) =>
  inView(scope.getByText(text, options));

export const byId = (page: Page, testId: string | RegExp) => inView(page.getByTestId(testId));

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const toggle = (page: Page, name: string) => page.getByRole('switch', { name, exact: true });

export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

export const textbox = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export const scoreTile = (page: Page, score: Score) =>
  page.getByRole('radio', { name: scoreName(score) });

export const noteField = (page: Page) => page.getByRole('textbox', { name: 'Note' });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** A dialog leaves a copy of itself as it fades, buttons and all, so this waits until that has gone. */
export async function answer(page: Page, question: string, choice: string) {
  await expect(shown(page, question, { exact: true })).toBeVisible();
  await expect(button(page, choice)).toHaveCount(1);
  await button(page, choice).click();
  await expect(page.getByText(question, { exact: true })).toHaveCount(0);
}

export async function passWelcome(page: Page) {
  for (let slide = 1; slide <= 3; slide++) await button(page, 'Next').click();
}

export async function startDiary(page: Page) {
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await button(page, 'Start my diary').click();
  await expect(button(page, 'Save')).toBeVisible();
}

export async function addPhoto(page: Page) {
  for (const name of ['Add photo', 'Take photo', 'Use photo']) await button(page, name).click();
  await expect(button(page, 'Replace front photo')).toBeVisible();
}

export async function saveToday(page: Page, score: Score) {
  await scoreTile(page, score).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
}
