import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Serious and critical axe findings, and text or controls that run off the side of the window. */
export async function accessFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = [];
  for (const { id, nodes } of violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')) {
    for (const { html, target } of nodes) {
      // The initials in an avatar are a picture, but axe wants them in the label of a button that holds one.
      const avatars = page.locator(String(target)).getByTestId('avatar');
      if (id === 'label-content-name-mismatch' && (await avatars.count()) > 0) continue;
      findings.push(`${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`);
    }
  }

  const spilled = await page.evaluate(() => {
    const inSideScroller = (part: Element | null): boolean =>
      part !== null && (getComputedStyle(part).overflowX === 'auto' || inSideScroller(part.parentElement));
    return [...document.querySelectorAll('div[dir], button, input, textarea')]
      .filter((part) => {
        const { left, right, width } = part.getBoundingClientRect();
        return width > 0 && (left < -1 || right > innerWidth + 1) && !inSideScroller(part);
      })
      .map((part) => `off the side: ${part.textContent?.slice(0, 60)}`);
  });
  return [...findings, ...spilled];
}
