import type { App } from '../support/App.ts';
import { test as baseTest } from '../support/fixtures.ts';
import { getRepositoryPath } from '../support/paths.ts';
import type { Traveler } from '../support/Traveler.ts';
import { CONTENT } from './content.ts';
import { enlargeText } from './largeText.ts';
import { type Display, ScreenshotWriter } from './ScreenshotWriter.ts';

export type ScreenshotOptions = Display & { hasLargeText: boolean };

interface ScreenshotFixtures {
  content: (typeof CONTENT)['en'];
  /** Adds the demo data, and signs in to its test login for the project's language. */
  demoTraveler: Traveler;
  startCapture: (
    traveler?: Traveler,
  ) => Promise<{ app: App; screenshots: ScreenshotWriter } & Pick<App, 't' | 'device' | 'page'>>;
}

export const test = baseTest.extend<ScreenshotOptions & ScreenshotFixtures>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  keyboardHeight: [0, { option: true }],
  hasLargeText: [false, { option: true }],

  content: ({ language }, use) => use(CONTENT[language]),

  demoTraveler: async ({ server, content }, use) => {
    await server.seedDatabase();
    await use(await server.recoverTraveler(content.demo.recoveryCode));
  },

  startCapture: (
    { openApp, viewport, safeAreaInsets, keyboardHeight, hasLargeText },
    use,
    { project },
  ) =>
    use(async (traveler) => {
      const app = await openApp(traveler);
      await app.device.setSafeAreaInsets(safeAreaInsets);
      if (hasLargeText) {
        await enlargeText(app);
      }
      const screenshots = new ScreenshotWriter(
        app,
        { viewport, safeAreaInsets, keyboardHeight },
        getRepositoryPath('screenshots', project.name),
      );
      return { app, screenshots, t: app.t, device: app.device, page: app.page };
    }),
});
