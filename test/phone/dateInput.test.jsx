import { fireEvent, render, screen } from '@testing-library/react-native';
import DateInput from '../../platform/phone/DateInput.jsx';

test.each([
  ['date', '2027-03-13', '2027-03-14T12:00:00Z', '2027-03-14'],
  ['time', '12:30', '2000-01-01T02:30:00Z', '02:30'],
])(
  'the OS picker gives a club %s, whatever zone the phone is in',
  (mode, value, picked, expected) => {
    const onChange = jest.fn();
    render(
      <DateInput
        mode={mode}
        value={value}
        shown={value}
        label="Starts"
        onChange={onChange}
      />,
    );

    fireEvent.press(screen.getByRole('button'));
    const picker = screen.UNSAFE_getByType('DateTimePicker');
    fireEvent(picker, 'valueChange', {}, new Date(picked));

    expect(onChange).toHaveBeenCalledWith(expected);
  },
);
