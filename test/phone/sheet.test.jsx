import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import RowOptions from '../../components/AttendanceSheet/RowOptions.jsx';
import { signedIn, signedOut } from '../../redux/clubsSlice.js';
import { restored, store } from '../../redux/store.js';
import { selectTicks, ticked, ticksDropped } from '../../redux/ticksSlice.js';
import AttendanceSheet from '../../screens/AttendanceSheet.jsx';
import { readClock } from '../../utils/clubClock.js';
import { endProcess } from './support/phone.js';

// Every row draws one of these, so its calls say which rows were drawn.
jest.mock('../../components/AttendanceSheet/RowOptions.jsx', () => jest.fn());

const NOW = '2027-04-13T12:30:00+09:00';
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
    event: { id: 'lunch', title: 'Lunch', status: 'scheduled', startsAt: NOW },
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
afterAll(() => endProcess());

test('a tick draws its own row and the totals, and no other row', async () => {
  signIn('sakura');
  openSheet(12);
  const [first, ...others] = await screen.findAllByRole('checkbox');
  expect(others).not.toHaveLength(0);

  RowOptions.mockClear();
  fireEvent.press(first);

  expect(RowOptions.mock.calls.map(([{ name }]) => name)).toEqual(['Member 0']);
  expect(screen.getByText('1 present · 11 absent · 0 excused')).toBeTruthy();
});

test('a tick made while the sheet is being saved is kept', () => {
  const sheet = { code: 'sakura', eventId: 'dinner' };
  const sent = { aiko: { result: 'present' }, ben: { result: 'present' } };
  const meanwhile = { ben: { result: 'absent' } };
  store.dispatch(ticked({ ...sheet, ticks: sent }));
  store.dispatch(ticked({ ...sheet, ticks: meanwhile }));
  store.dispatch(ticksDropped({ ...sheet, ticks: sent }));
  expect(selectTicks(store.getState(), sheet)).toEqual(meanwhile);
});

test('signing out drops that club’s ticks alone', () => {
  const ticks = { aiko: { result: 'present' } };
  const sheets = ['sakura', 'minato'].map(code => ({ code, eventId: 'walk' }));
  sheets.forEach(sheet => {
    signIn(sheet.code);
    store.dispatch(ticked({ ...sheet, ticks }));
  });
  store.dispatch(signedOut('sakura'));
  expect(sheets.map(sheet => selectTicks(store.getState(), sheet))).toEqual([
    {},
    ticks,
  ]);
});
