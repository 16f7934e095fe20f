// Doubles for native modules, each behaving as its library's source does.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock.js',
  ),
);

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
