import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Tappable from '../../components/global/Tappable.jsx';
import TapShield from '../../components/global/TapShield.jsx';

jest.useFakeTimers();

const tap = (label, pageX, pageY) =>
  fireEvent.press(screen.getByLabelText(label), {
    nativeEvent: { pageX, pageY },
  });

test('a second tap that outruns the shield is dropped, and other presses count', () => {
  const pressed = [];
  render(
    <>
      {['first', 'next', 'more'].map(label => (
        <Tappable
          key={label}
          aria-label={label}
          repeats={label === 'more'}
          onPress={() => pressed.push(label)}
        />
      ))}
      <TapShield />
    </>,
  );

  tap('first', 100, 300);
  tap('next', 108, 295);
  expect(pressed).toEqual(['first']);
  expect(screen.getByTestId('tap-shield')).toBeTruthy();

  act(() => jest.runOnlyPendingTimers());
  tap('next', 108, 295);
  // As a screen reader does, with no place.
  tap('first');
  tap('more', 100, 400);
  tap('more', 100, 400);
  expect(pressed).toEqual(['first', 'next', 'first', 'more', 'more']);
  expect(screen.queryByTestId('tap-shield')).toBeNull();
});
