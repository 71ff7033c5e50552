import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Visibility } from '../../apps/mobile/src/api/generatedApi.ts';
import type { Device } from './Device.ts';

type TabName = 'sky' | 'voyage' | 'write' | 'records' | 'traveler';

/** Matches a label that is `text`, or that starts with `text` and a comma. */
function createLabelPattern(text: string): RegExp {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
}

/** The page object of the app on one phone. `t` translates into that phone's language. */
export class App {
  constructor(
    readonly page: Page,
    readonly device: Device,
    readonly t: TFunction,
  ) {}

  /** A card is a button too, and its label starts with the log's text. */
  getButton(label: string): Locator {
    return this.page.getByRole('button', { name: createLabelPattern(label) });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getHeading(name: string): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getTab(name: string): Locator {
    return this.page.getByRole('tab', { name, exact: true });
  }

  /** Ignores inactive screens and dismissed toasts, which stay in the document. */
  getText(text: string): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  getVeiledCards(): Locator {
    return this.getButton(this.t('log.unobserved'));
  }

  async pressButton(label: string): Promise<void> {
    await this.getButton(label).click();
  }

  async selectOption(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async navigateBack(): Promise<void> {
    await this.pressButton(this.t('common.back'));
  }

  async openTab(tabName: TabName): Promise<void> {
    await this.getTab(this.t(`${tabName}.title`)).click();
  }

  async openTravelerItem(label: string): Promise<void> {
    await this.openTab('traveler');
    await this.pressButton(label);
  }

  async openOwnLog(text: string): Promise<void> {
    await this.openTab('records');
    await this.pressButton(text);
  }

  async submitRecoveryCode(recoveryCode: string): Promise<void> {
    await this.getField(this.t('recoveryCode.label')).fill(recoveryCode);
    await this.pressButton(this.t('recover.submit'));
  }

  async submitUnknownRecoveryCodes(attemptCount: number): Promise<void> {
    for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex++) {
      const pendingResponse = this.page.waitForResponse('**/auth/recover');
      await this.submitRecoveryCode('9XTD-4HPA-W2NE-6RKC');
      await pendingResponse;
      await expect(this.getText(this.t('errors.recovery_code_not_found'))).toBeVisible();
    }
  }

  async writeDraft(text: string, visibility: Visibility): Promise<void> {
    await this.openTab('write');
    await this.getField(this.t('write.textLabel')).fill(text);
    await this.selectOption(this.t(`visibility.${visibility}`));
  }

  async attachPhoto(buffer: Buffer): Promise<void> {
    const pendingChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(this.t('photo.label'));
    await (await pendingChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  }

  async attachMusic(url: string): Promise<void> {
    await this.pressButton(this.t('music.label'));
    await this.getField(this.t('music.linkLabel')).fill(url);
  }

  async postDraft(): Promise<void> {
    await this.pressButton(this.t('write.post'));
    await expect(this.getHeading(this.t('records.title'))).toBeVisible();
  }

  async postLog(text: string, visibility: Visibility): Promise<void> {
    await this.writeDraft(text, visibility);
    await this.postDraft();
  }

  async observeFirstLog(): Promise<void> {
    await this.getVeiledCards().first().click();
    await this.pressButton(this.t('observe.open'));
  }

  async postComment(text: string): Promise<void> {
    await this.getField(this.t('comments.placeholder')).fill(text);
    await this.pressButton(this.t('comments.send'));
  }

  async searchRecords(searchText: string): Promise<void> {
    await this.pressButton(this.t('records.search'));
    await this.getField(this.t('records.search')).fill(searchText);
  }

  async getCenter(locator: Locator): Promise<{ x: number; y: number }> {
    await expect(locator).toBeInViewport();
    return locator.evaluate((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    });
  }

  async swipeCardLeft(text: string): Promise<void> {
    await this.getButton(text).hover();
    const { x, y } = await this.getCenter(this.getButton(text));
    await this.page.mouse.move(x + 80, y);
    await this.page.mouse.down();
    await this.page.mouse.move(x - 130, y, { steps: 10 });
    await this.page.mouse.up();
  }

  /** Scrolls a virtualized list down until it has mounted `target`, and then to `target`. */
  async scrollListTo(listTestId: string, target: Locator): Promise<void> {
    await expect
      .poll(
        async () => {
          await this.page
            .getByTestId(listTestId)
            .evaluate((list) => list.scrollBy(0, list.clientHeight / 2));
          return target.count();
        },
        { intervals: [50] },
      )
      .toBe(1);
    await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }
}
