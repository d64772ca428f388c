import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

/** Resolves once two consecutive screenshots are equal, that is, when every animation has ended. */
async function writeStableScreenshot(page: Page, path: string) {
  let previousImage: Buffer | undefined;
  const isStable = async () => {
    const image = await page.screenshot({ path, animations: 'disabled' });
    const isUnchanged = previousImage?.equals(image) ?? false;
    previousImage = image;
    return isUnchanged;
  };
  await expect.poll(isStable, { intervals: [250] }).toBe(true);
}

/**
 * Writes `screenshots/<variant>/<name>.png`, and fails on a serious or critical accessibility finding.
 * `expectedText` is awaited and scrolled into view first.
 */
export async function captureScreen({ page }: { page: Page }, name: string, expectedText?: string) {
  if (expectedText) await page.getByText(expectedText, { exact: true }).scrollIntoViewIfNeeded();
  const variant = test.info().project.name.replace('screenshots-', '');
  await writeStableScreenshot(page, `screenshots/${variant}/${name}.png`);

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}
