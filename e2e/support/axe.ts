import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { settle } from './settle';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Fails the test, without stopping it, if axe finds a WCAG 2.2 AA fault on the screen. */
export async function expectAccessible(page: Page, label = 'this screen') {
  await settle(page);
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG)
    .setLegacyMode()
    .analyze();
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any, all, none }) => {
      const element = html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160);
      return `${id}: ${[...all, ...none, ...any][0]?.message} ${element}`;
    }),
  );
  expect.soft(faults, `accessibility of ${label}`).toEqual([]);
}
