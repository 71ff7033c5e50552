import { screen } from '@testing-library/react-native';

import { policies } from '../../../i18n/en/policies';
import { pressButton, selectSegment } from '../../../test-utils/interactions';
import { renderFromTab } from '../../../test-utils/renderApp';

test.each([policies.rules, policies.privacy])('shows every section of $title', async (policy) => {
  await renderFromTab('Traveler', 'Rules and privacy');

  await selectSegment(policy.title);

  for (const { body } of Object.values(policy.sections)) {
    expect(screen.getByText(body)).toBeOnTheScreen();
  }
});

test("opens a message to the configured operator's address", async () => {
  const { device } = await renderFromTab('Traveler', 'Rules and privacy');

  await pressButton(device.config.operatorEmail);

  expect(device.linkOpener.openedUrls).toEqual([`mailto:${device.config.operatorEmail}`]);
});
