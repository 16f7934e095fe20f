import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import RowOptions from '../../components/AttendanceSheet/RowOptions.jsx';
import { signedIn } from '../../redux/clubsSlice.js';
import { restored, store } from '../../redux/store.js';
import { AttendanceSheet } from '../../screens/index.js';
import { readClock } from '../../utils/clubClock.js';
import { phone } from './support/phone.js';

// Every row draws one of these, so its calls say which rows were drawn.
jest.mock('../../components/AttendanceSheet/RowOptions.jsx', () => jest.fn());

const STARTED = '2027-04-13T12:30:00+09:00';
const NOW = '2027-04-13T13:30:00+09:00';
const Stack = createNativeStackNavigator();

const signIn = code =>
  store.dispatch(
    signedIn({
      club: { code },
      member: { language: 'en' },
      clock: readClock(NOW),
    }),
  );

function openSheet(size) {
  const client = new QueryClient({
    defaultOptions: { queries: { staleTime: Infinity, gcTime: Infinity } },
  });
  client.setQueryData(['sheet', 'lunch'], {
    event: {
      id: 'lunch',
      title: 'Lunch',
      status: 'scheduled',
      startsAt: STARTED,
    },
    records: Array.from({ length: size }, (_, i) => ({
      memberId: `m${i}`,
      name: `Member ${i}`,
      result: 'absent',
    })),
    joinedLater: [],
  });
  render(
    <Provider store={store}>
      <QueryClientProvider client={client}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen
              name="Sheet"
              component={AttendanceSheet}
              initialParams={{ id: 'lunch' }}
            />
          </Stack.Navigator>
        </NavigationContainer>
      </QueryClientProvider>
    </Provider>,
  );
}

beforeAll(() => restored);
beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

test('a tap draws its own row and the totals, and no other row', async () => {
  signIn('sakura');
  openSheet(12);
  const [first, ...others] = await screen.findAllByRole('checkbox');
  expect(others).not.toHaveLength(0);

  RowOptions.mockClear();
  fireEvent.press(first);

  expect(RowOptions.mock.calls.map(([{ name }]) => name)).toEqual(['Member 0']);
  expect(screen.getByText('1 present · 11 absent · 0 excused')).toBeTruthy();
});

test('the released app’s ticks are dropped one sheet or one club at a time', async () => {
  // Loaded afresh, on this test's phone.
  jest.resetModules();
  const { dropLeftovers, readLeftovers } = jest.requireActual(
    '../../services/leftoverTicks.js',
  );
  const ticks = { aiko: { result: 'excused', exempt: true } };
  const sheets = { lunch: ticks, walk: ticks };
  phone.storage.set(
    'persist:tsudoi.ticks',
    JSON.stringify({
      _persist: '{"version":1}',
      sakura: JSON.stringify(sheets),
      minato: JSON.stringify(sheets),
    }),
  );
  await dropLeftovers('sakura', 'lunch');
  expect(await readLeftovers('sakura')).toEqual({ walk: ticks });
  await dropLeftovers('sakura');
  expect(await readLeftovers('sakura')).toEqual({});
  expect(await readLeftovers('minato')).toEqual(sheets);
});
