import { PLANETS } from '@moonline/domain';

import {
  getMaxFontScale,
  type TextVariant,
  typography,
} from '../../apps/mobile/src/theme/typography.ts';
import type { App } from '../support/App.ts';

const SYSTEM_FONT_SCALE = 2;

/** The app's type styles are inline in the page. Icons and tab labels do not scale on a phone. */
function createRule(variant: TextVariant, maxScale: number, ancestorSelector = ''): string {
  const { fontSize, lineHeight } = typography[variant];
  const scale = Math.min(SYSTEM_FONT_SCALE, maxScale);
  return `${ancestorSelector} [style*="font-size: ${fontSize}px"]:not([style*="material"]) {
    font-size: ${fontSize * scale}px !important;
    &[style*="line-height: ${lineHeight}px"] { line-height: ${lineHeight * scale}px !important; }
  }`;
}

function adoptStyleSheet(css: string): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(css);
  document.adoptedStyleSheets = [styleSheet];
}

/** Approximates the system text size of 200%, also after a restart. */
export async function enlargeText({ page, t }: App): Promise<void> {
  const stageListSelectors = PLANETS.map(
    (_, index) =>
      `[aria-label="${t('voyage.stage', { number: index + 1, total: PLANETS.length })}"]`,
  );
  const css = [
    ...(Object.keys(typography) as TextVariant[]).map((variant) =>
      createRule(variant, getMaxFontScale(variant)),
    ),
    // The page omits the `maxFontSizeMultiplier` of StageList, SwipeActions and CodeField.
    createRule('caption', 1.15, `:is(${stageListSelectors.join()})`),
    createRule('caption', 1.2, '[aria-hidden] > [role="button"]'),
    `input[autocapitalize="characters"][style] { font-size: ${typography.codeLarge.fontSize * 1.2}px !important; }`,
  ].join('\n');
  await page.addInitScript(adoptStyleSheet, css);
  await page.evaluate(adoptStyleSheet, css);
}
