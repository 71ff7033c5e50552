type Navigation = Readonly<{ isFocused: () => boolean; goBack: () => void }>;

/** For the end of a request, by which time the traveler may have moved to another screen. */
export function goBackIfFocused(navigation: Navigation): void {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}
