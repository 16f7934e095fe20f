import { TZDate } from '@date-fns/tz';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { wordsFor } from '../../common/words.js';
import DateInput from '../../platform/phone/DateInput.jsx';
import { readClock } from '../../utils/clubClock.js';
import { isAndroid, phone } from './support/phone.js';

const TOKYO_MORNING = '2027-03-14T08:00:30+09:00';

// Its clocks skip from 02:00 to 03:00 on that day.
const PHONE_ZONE = 'America/Los_Angeles';

const onChange = jest.fn();
let turnedTo;

const picker = () =>
  isAndroid
    ? phone.pickerDialog
    : screen.UNSAFE_getByType('DateTimePicker').props;
const zone = () => picker().timeZoneName ?? PHONE_ZONE;
const face = (date = picker().value) =>
  date.toLocaleString('sv', { timeZone: zone() });

function open(mode, value, now = TOKYO_MORNING) {
  onChange.mockClear();
  turnedTo = null;
  render(
    <DateInput
      mode={mode}
      value={value}
      shown={value}
      label="Starts"
      words={wordsFor('en')}
      clock={readClock(now)}
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByRole('button'));
}

/** iOS reports each turn. Android keeps them to itself until a button is pressed. */
function turn(change) {
  turnedTo = new Date(change(new TZDate(turnedTo ?? picker().value, zone())));
  if (!isAndroid)
    fireEvent(
      screen.UNSAFE_getByType('DateTimePicker'),
      'valueChange',
      {},
      turnedTo,
    );
}

function press(name) {
  if (!isAndroid) return fireEvent.press(screen.getByRole('button', { name }));
  const dialog = picker();
  return {
    [dialog.positiveButton.label]: () =>
      dialog.onValueChange({}, turnedTo ?? dialog.value),
    [dialog.neutralButton?.label]: dialog.onNeutralButtonPress,
    [dialog.negativeButton.label]: () => dialog.onDismiss?.(),
  }[name]();
}

test('nothing is chosen until Done', () => {
  open('date', '2027-01-13');
  turn(date => date.setMonth(2));
  turn(date => date.setDate(14));
  expect(onChange).not.toHaveBeenCalled();
  press('Done');
  expect(onChange.mock.calls).toEqual([['2027-03-14']]);
  expect(screen.getAllByRole('button')).toHaveLength(1);
});

test('a time that the phone’s own zone skips can be chosen', () => {
  open('time', '12:30');
  expect(face()).toContain('12:30');
  turn(date => date.setHours(2));
  press('Done');
  expect(onChange.mock.calls).toEqual([['02:30']]);
});

test.each([
  ['Tokyo', TOKYO_MORNING],
  ['Honolulu', '2027-03-14T23:15:30-10:00'],
  ['Kathmandu', '2027-03-14T01:10:30+05:45'],
  ['London', '2027-03-14T00:05:30+00:00'],
])('a blank one opens at the club’s now, in %s', (_, now) => {
  for (const [mode, part] of [
    ['date', now.slice(0, 10)],
    ['time', now.slice(11, 16)],
  ]) {
    open(mode, '', now);
    expect(face()).toContain(part);
    expect(face(new Date(now))).toContain('2027-03-14');
    press('Done');
    expect(onChange.mock.calls).toEqual([[part]]);
  }
});

test.each([
  ['Clear', [['']]],
  ['Cancel', []],
])('%s drops what was turned to', (name, changes) => {
  open('time', '12:30');
  turn(date => date.setHours(9));
  press(name);
  expect(onChange.mock.calls).toEqual(changes);
});
