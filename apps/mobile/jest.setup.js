/* global jest */
const { configure } = require('@testing-library/react-native');

// Hermes lacks these constructors, so code that needs one must fail under Jest too.
delete Intl.DisplayNames;
delete Intl.ListFormat;
delete Intl.Locale;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;

// The first render on a cold transform cache exceeds the default timeout of one second.
configure({ asyncUtilTimeout: 10_000 });

require('react-native-reanimated').setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
