import { expect, type Page } from '@playwright/test';
import { scoreName, type Score } from '@/domain/score';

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

export async function passWelcome(page: Page) {
  for (let slide = 1; slide <= 3; slide++) await button(page, 'Next').click();
}

export async function startDiary(page: Page) {
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await button(page, 'Start my diary').click();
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
