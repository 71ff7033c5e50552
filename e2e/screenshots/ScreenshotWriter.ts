import { join } from 'node:path';

import { expect, type Locator, type ViewportSize } from '@playwright/test';

import type { App } from '../support/App.ts';
import { CLOCK_OFFSET_MS } from '../support/clock.ts';

const LOADING_THUMBNAIL_SELECTOR =
  '[data-testid="photo-thumbnail"]:not(:has(img), [aria-hidden="true"] *)';

export interface Display {
  viewport: ViewportSize;
  safeAreaInsets: { top: number; bottom: number };
  keyboardHeight: number;
}

/** Runs in the page. Resolves once fonts and images are ready and the document stops changing. */
async function waitUntilRendered(): Promise<void> {
  const requiredFrameCount = 6;
  let unchangedFrameCount = 0;
  const observer = new MutationObserver(() => (unchangedFrameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (unchangedFrameCount++ < requiredFrameCount) {
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
  // A lazy image outside the viewport would never decode.
  for (const image of document.images) {
    image.loading = 'eager';
  }
  await Promise.allSettled([
    document.fonts.ready,
    ...[...document.images].map((image) => image.decode()),
  ]);
}

/** Each method takes `evidence`: an element that proves that the screen is in the named state. */
export class ScreenshotWriter {
  constructor(
    private readonly app: App,
    private readonly display: Display,
    private readonly outputDirectory: string,
  ) {}

  async captureState(name: string, evidence: Locator, size = this.display.viewport): Promise<void> {
    const { page } = this.app;
    await expect(evidence.first()).toBeVisible();
    if (await page.evaluate(() => navigator.onLine)) {
      await expect(page.locator(LOADING_THUMBNAIL_SELECTOR)).toHaveCount(0);
    }
    await evidence.first().evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
    await page.mouse.move(0, 0);
    await page.evaluate(waitUntilRendered);
    await this.writeFile(name, size);
    await expect
      .soft(evidence.first(), `${name} shows its state`)
      .toBeInViewport({ timeout: 2000 });
  }

  /** Also waits for the toast to leave, so that it is absent from the next screenshot. */
  async captureToast(name: string, message: string): Promise<void> {
    await expect(this.app.getText(message)).toBeInViewport({ ratio: 1 });
    await this.app.page.evaluate(waitUntilRendered);
    await this.writeFile(name);
    await expect(this.app.getText(message)).toBeHidden();
  }

  /** Captures the part of the screen that an open keyboard leaves visible. */
  async captureWithKeyboard(name: string, field: Locator): Promise<void> {
    const { page, device, t } = this.app;
    const { viewport, safeAreaInsets, keyboardHeight } = this.display;
    const size = { width: viewport.width, height: viewport.height - keyboardHeight };
    await field.focus();
    // The keyboard covers the tab bar, so the viewport keeps room for it below the captured area.
    const tabBarHeight = await this.app
      .getTab(t('sky.title'))
      .evaluateAll(([tab]) => tab?.clientHeight ?? 0);
    await device.setSafeAreaInsets({ ...safeAreaInsets, bottom: 0 });
    await page.setViewportSize({ ...size, height: size.height + tabBarHeight });
    await page.evaluate(waitUntilRendered);
    await this.captureState(name, field, size);
    await device.setSafeAreaInsets(safeAreaInsets);
    await page.setViewportSize(viewport);
  }

  /** Presses `trigger` and captures the frame `elapsedMs` later. The page's clock stays paused. */
  async captureAnimation(
    name: string,
    { trigger, evidence, elapsedMs }: { trigger: Locator; evidence: Locator; elapsedMs: number },
  ): Promise<void> {
    const { clock } = this.app.page;
    await expect(trigger).toBeEnabled();
    await clock.install({ time: Date.now() + CLOCK_OFFSET_MS });
    await clock.pauseAt(Date.now() + CLOCK_OFFSET_MS + 10_000);
    await trigger.click();
    await expect(async () => {
      await clock.runFor(4);
      expect(await evidence.isVisible()).toBe(true);
    }).toPass({ intervals: [50], timeout: 20_000 });
    await clock.runFor(elapsedMs);
    await this.writeFile(name);
  }

  private async writeFile(name: string, size = this.display.viewport): Promise<void> {
    await this.app.page.screenshot({
      path: join(this.outputDirectory, `${name}.png`),
      clip: { x: 0, y: 0, ...size },
      animations: 'disabled',
    });
  }
}
