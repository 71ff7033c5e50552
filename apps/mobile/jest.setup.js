/* global afterEach, jest */
require('@testing-library/react-native/dont-cleanup-after-each');
const { cleanupAsync, configure } = require('@testing-library/react-native');

// The automatic cleanup first yields to the event loop, where a response would render outside act.
afterEach(cleanupAsync);

// Hermes lacks these constructors, so code that needs one must fail under Jest too.
delete Intl.DisplayNames;
delete Intl.ListFormat;
delete Intl.Locale;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;

// The first render on a cold transform cache exceeds the default timeout of one second.
configure({ asyncUtilTimeout: 20_000 });

require('react-native-reanimated').setUpTests();

// The system's reduced-motion setting. Under Jest, an endless animation is a busy loop.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The jestSetup file of FlashList 2.0.2 replaces the list with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// The real sheet takes touches and reports its dismissal in native code.
jest.mock('@expo/ui/community/bottom-sheet', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');

  function BottomSheet({ ref, onClose, children }) {
    useImperativeHandle(ref, () => ({ close: onClose }));
    return (
      <View testID="bottom-sheet" onAccessibilityEscape={onClose}>
        {children}
      </View>
    );
  }

  return { BottomSheet };
});
