import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { PHONE, SMALL_PHONE } from './browser.ts';

/** Fails on any WCAG 2.2 A or AA violation. It tries again briefly, since a fade has poor contrast half-way. */
export async function expectAccessible(page: Page) {
  const violations = async () => {
    const found = await new AxeBuilder({ page })
      // The other way opens a second page for each check, for the sake of frames, which the apps do not have.
      .setLegacyMode()
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      .analyze();
    return found.violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
  };
  await expect(async () => expect(await violations()).toEqual([])).toPass({ timeout: 15_000 });
}

/** With `SCREENSHOTS=folder`, saves the page there at both phone sizes. Otherwise it does nothing. */
export async function screenshot(page: Page, name: string, sizes = [PHONE, SMALL_PHONE]) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  const before = page.viewportSize() ?? PHONE;
  for (const size of sizes) {
    await page.setViewportSize(size);
    // The app lays itself out again and finishes its transitions, and nothing signals the end of that.
    await page.waitForTimeout(500);
    await page.screenshot({ path: join(folder, `${name}-${size.width}.png`) });
  }
  await page.setViewportSize(before);
}
