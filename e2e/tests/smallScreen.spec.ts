import { expect } from '@playwright/test';

import { test } from '../support/fixtures.ts';

const LINE = 'The bakery gave me the last warm one and I told nobody.';
const ADDRESSES = [
  { city: 'Seoul', province: 'Seoul', country: 'South Korea' },
  { city: 'San Pedro de Macorís', province: null, country: 'Dominican Republic' },
];

test.use({ viewport: { width: 320, height: 568 } });

for (const address of ADDRESSES) {
  const region = `${address.city}, ${address.country}`;

  test(`Write shows all of the region "${region}"`, async ({ openApp, traveler }) => {
    const app = await openApp(traveler);
    await app.device.setAddress(address);

    await app.openTab('write');

    const label = app.getText(region);
    await expect(label).toBeInViewport({ ratio: 1 });
    expect(await label.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
  });
}

test('the visibility sheet shows its warning and its confirm button without scrolling', async ({
  openApp,
  traveler,
}) => {
  await traveler.createLog(LINE);
  const app = await openApp(traveler);
  await app.openTab('records');
  await app.pressButton('Log actions');
  await app.pressButton('Change visibility');

  await app.selectOption('Friends');

  await expect(app.getText(app.t('logActions.revealsAuthor'))).toBeInViewport({ ratio: 1 });
  await expect(app.getButton('Change visibility')).toBeInViewport({ ratio: 1 });
});
