jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);

// Hermes has only Collator, DateTimeFormat and NumberFormat.
for (const name of [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name];
}

// React's development build captures a stack for each element, and Jest's limit of 100 makes that slow.
Error.stackTraceLimit = 10;
