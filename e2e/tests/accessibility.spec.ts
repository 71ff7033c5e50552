import { expect } from '@playwright/test';

import type { App } from '../support/App.ts';
import { test } from '../support/fixtures.ts';

const MIN_TARGET_SIZE = 44;
const OWN_LINE = 'Walked to the river to think and forgot to.';
const FRIEND_LINE = 'Told the dog first and he took it well.';

/** Pressables are focusable in the page, with or without a role. */
const CONTROL_SELECTOR =
  ':is([tabindex], button, a, input, textarea):not([role="dialog"], [data-radix-focus-guard], [aria-hidden="true"] *):visible';

/** Each function opens its screen from Sky and waits for the screen's content. */
const SCREENS: Record<string, (app: App) => Promise<void>> = {
  Sky: (app) => app.getVeiledCards().waitFor(),
  'the observe prompt': async (app) => {
    await app.getVeiledCards().click();
    await app.getButton('Open').waitFor();
  },
  'Log Detail': async (app) => {
    await app.pressButton(FRIEND_LINE);
    await app.getButton('Comment actions').waitFor();
  },
  Activity: async (app) => {
    await app.pressButton('Activity, unread');
    await app.getButton('Unread').first().waitFor();
  },
  Voyage: async (app) => {
    await app.openTab('voyage');
    await app.getButton('Launch').waitFor();
  },
  Write: async (app) => {
    await app.writeDraft(OWN_LINE, 'public');
    await app.attachMusic('https://youtu.be/CvFH_6DNRCY');
  },
  Records: async (app) => {
    await app.openTab('records');
    await app.getButton(OWN_LINE).waitFor();
  },
  Calendar: async (app) => {
    await app.openTab('records');
    await app.pressButton('Calendar');
    await app.getHeading('Monday 18 January').waitFor();
  },
  Traveler: async (app) => {
    await app.openTab('traveler');
    await app.getButton('Delete account').waitFor();
  },
  Friends: async (app) => {
    await app.openTravelerItem('Friends');
    await app.getButton('Accept').waitFor();
  },
};

async function expectAccessibleControls({ page }: App) {
  await expect(async () => {
    const controls = await page.locator(CONTROL_SELECTOR).evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        role: element.matches('input, textarea') ? 'textbox' : element.role,
        label: element.ariaLabel ?? element.innerText,
        size: Math.min(element.offsetWidth, element.offsetHeight),
      })),
    );
    expect(controls).not.toEqual([]);
    expect(
      controls.filter(({ role }) => !role),
      'controls without a role',
    ).toEqual([]);
    expect(
      controls.filter(({ label }) => !/\p{Letter}/u.test(label)),
      'controls without a label',
    ).toEqual([]);
    expect(
      controls.filter(({ size }) => size < MIN_TARGET_SIZE),
      'controls with a small target',
    ).toEqual([]);
  }).toPass({ timeout: 10_000 });
}

test('every control of Onboarding has a role, a label and a 44-point target', async ({
  openApp,
}) => {
  const app = await openApp();
  await app.getButton('Begin').waitFor();

  await expectAccessibleControls(app);
});

for (const [screenName, openScreen] of Object.entries(SCREENS)) {
  test(`every control of ${screenName} has a role, a label and a 44-point target`, async ({
    openApp,
    server,
    traveler,
  }) => {
    const [friend, stranger] = await server.createTravelers(2);
    await traveler.addFriend(friend);
    await traveler.createNumberedLogs(9);
    await traveler.createLog(OWN_LINE);
    await traveler.createComment(
      await friend.createLog(FRIEND_LINE, { visibility: 'friends' }),
      'I knew it.',
    );
    await stranger.createLog('Wind all day.');
    await stranger.requestFriendship(traveler.code);
    const app = await openApp(traveler);

    await openScreen(app);

    await expectAccessibleControls(app);
  });
}
