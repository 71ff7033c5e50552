import { setStringAsync } from 'expo-clipboard';

import { expoClipboard } from '../expoClipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('copies the text unchanged', async () => {
  setStringAsync.mockResolvedValue(true);

  await expoClipboard.copyText('K7QM');

  expect(setStringAsync).toHaveBeenCalledWith('K7QM');
});

test('rejects when the system does not copy', async () => {
  setStringAsync.mockResolvedValue(false);

  await expect(expoClipboard.copyText('K7QM')).rejects.toThrow('returned false');
});
