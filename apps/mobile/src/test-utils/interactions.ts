import {
  act,
  fireEventAsync,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';

export type TabName = 'Sky' | 'Voyage' | 'Write' | 'Records' | 'Traveler';
type Name = string | RegExp;

/** The sizes that `jest.setup.js` reports for every list. */
const VIEWPORT = { width: 390, height: 844 };
const ROW_HEIGHT = 100;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function findButton(name: Name) {
  return screen.findByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

export function withinSheet() {
  return within(screen.getByTestId('bottom-sheet'));
}

export function listSheetLabels(role: string) {
  return withinSheet()
    .getAllByRole(role)
    .map((control) => control.props.accessibilityLabel);
}

/** Presses a control once it is enabled. An open sheet covers every control outside it. */
export async function pressControl(role: string, name: Name) {
  const control = await waitFor(() => {
    const scope = screen.queryByTestId('bottom-sheet') ? withinSheet() : screen;
    return scope.getByRole(role, { name, disabled: false });
  });
  await userEvent.press(control);
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export async function pressButtons(...names: Name[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

export function selectRadio(name: Name) {
  return pressControl('radio', name);
}

export function selectSegment(name: Name) {
  return pressControl('tab', name);
}

export function openTab(name: TabName) {
  return pressButton(name);
}

/** Replaces the text of a field and leaves the field. */
export async function enterText(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function postLog(text: string, visibility?: 'Friends' | 'Public') {
  await enterText('Your line', text);
  if (visibility) {
    await selectRadio(visibility);
  }
  await pressButton('Post');
}

export async function submitRecoveryCode(recoveryCode: string) {
  await enterText('Recovery code', recoveryCode);
  await pressButton('Recover');
}

/** Starts from the open action sheet of a log or a comment. */
export async function submitReport(reason: string) {
  await pressButton('Report');
  await selectRadio(reason);
  await pressButton('Send report');
}

/** A swipe down or Android's back button. */
export async function dismissSheet() {
  await fireEventAsync(screen.getByTestId('bottom-sheet'), 'accessibilityEscape');
}

export async function pullToRefresh(listTestId: string) {
  const { onRefresh } = screen.getByTestId(listTestId).props.refreshControl.props;
  await act(async () => void onRefresh());
}

export async function scrollToRow(listTestId: string, rowIndex: number) {
  const y = rowIndex * ROW_HEIGHT;
  await fireEventAsync.scroll(screen.getByTestId(listTestId), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { ...VIEWPORT, height: y + VIEWPORT.height },
      layoutMeasurement: VIEWPORT,
    },
  });
}

export async function waitForTextRemoval(text: Name) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Returns the texts that match `pattern`, in the order of the component tree. */
export function listTexts(pattern: RegExp) {
  return screen.queryAllByText(pattern).map((element) => element.children.join(''));
}
