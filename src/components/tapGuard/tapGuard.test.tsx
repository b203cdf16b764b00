import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '../Button';
import { RoundButton } from '../RoundButton';
import { Stack } from '../Stack';

const onPress = jest.fn();

function tap(name: string, afterMs: number, pageY = 500) {
  jest.advanceTimersByTime(afterMs);
  fireEvent.press(screen.getByRole('button', { name }), {
    nativeEvent: { pageX: 180, pageY },
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  onPress.mockClear();
});
afterEach(() => {
  jest.runAllTimers();
  jest.useRealTimers();
});

test.each([150, 300])(
  'a second tap %i ms later misses the button that came under the finger',
  gapMs => {
    render(<Button key="first" label="Continue" onPress={() => {}} />, {
      wrapper: Stack,
    });
    tap('Continue', 0);
    screen.rerender(<Button key="next" label="Send" onPress={onPress} />);
    tap('Send', gapMs, 512);
    expect(onPress).not.toHaveBeenCalled();
    tap('Send', 400);
    expect(onPress).toHaveBeenCalledTimes(1);
  },
);

test('an impatient tap misses the result of a slow call', () => {
  render(<Button label="Send" onPress={() => {}} />, { wrapper: Stack });
  tap('Send', 0);
  screen.rerender(<Button label="Send" busy onPress={() => {}} />);
  jest.advanceTimersByTime(2000);
  screen.rerender(<Button key="next" label="Done" onPress={onPress} />);
  tap('Done', 150);
  expect(onPress).not.toHaveBeenCalled();
});

test('a second tap does not change an amount that came under the finger', () => {
  render(<Button label="Review" onPress={() => {}} />, { wrapper: Stack });
  tap('Review', 0);
  screen.rerender(
    <RoundButton repeats icon="plus" label="More" onPress={onPress} />,
  );
  tap('More', 150);
  expect(onPress).not.toHaveBeenCalled();
});

test('a stepper, a tap elsewhere and a screen reader never wait', () => {
  render(
    <>
      <RoundButton repeats icon="plus" label="More" onPress={onPress} />
      <Button label="Continue" onPress={onPress} />
    </>,
  );
  tap('More', 0);
  tap('More', 100);
  tap('Continue', 100, 560);
  tap('Continue', 100, 620);
  fireEvent.press(screen.getByText('Continue'), { nativeEvent: {} });
  expect(onPress).toHaveBeenCalledTimes(5);
});
