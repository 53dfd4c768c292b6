/** A scene is one state of one screen. `npm run screenshots` captures it; `npm run axe` audits it. */
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import path from 'node:path';
import type { PreviewParameters } from '../../dev/preview/parameters';
import { ROOT_DIRECTORY } from '../../dev/runner/environment';
import { expect, openApp, test } from '../helpers';

const SETTLE_TIME_MS = 700;

interface Scene extends PreviewParameters {
  path: string;
  /** Brings the screen into its state, in English. A scene without it is also captured small and in German. */
  prepare?(page: Page): Promise<unknown>;
}

export function defineScene(
  name: string,
  { path: scenePath, prepare, ...parameters }: Scene,
): void {
  async function inspectPage(page: Page, variant: string): Promise<void> {
    await page.waitForTimeout(SETTLE_TIME_MS);
    if (test.info().project.name === 'axe') {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const seriousViolations = violations.filter(
        ({ impact }) => impact === 'serious' || impact === 'critical',
      );
      expect
        .soft(
          seriousViolations.flatMap(({ id, nodes }) =>
            nodes.map(node => `${variant}: ${id}: ${node.html}`),
          ),
        )
        .toEqual([]);
    } else {
      await page.screenshot({
        path: path.join(
          ROOT_DIRECTORY,
          `var/screenshots/${name}.${variant}.png`,
        ),
      });
    }
  }

  async function openScene(page: Page, locale: string): Promise<void> {
    await openApp(page, scenePath, { ...parameters, locale });
    await page.getByRole('button').first().waitFor();
  }

  test(name, async ({ page }) => {
    await openScene(page, 'en');
    await prepare?.(page);
    await inspectPage(page, 'light');
    await page.emulateMedia({ colorScheme: 'dark' });
    await inspectPage(page, 'dark');
    await page.emulateMedia({ colorScheme: 'light' });
    await page.setViewportSize({ width: 360, height: 640 });
    if (!prepare) {
      await openScene(page, 'de');
    }
    await inspectPage(page, 'small');
  });
}
