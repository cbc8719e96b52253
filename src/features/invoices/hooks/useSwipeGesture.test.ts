import { renderHook } from '@testing-library/react-native';
import { advanceTime } from '../../../testing/phoneEvents';
import { useSwipeGesture } from './useSwipeGesture';

beforeEach(() => jest.useFakeTimers());

it.each([
  [1, 'invoice-1'],
  [0, 'invoice-2'],
])('calls onSwipe %i times for a drag that starts on invoice-1 and ends on %s', async (expectedCount, endRowId) => {
  const onSwipe = jest.fn();
  const { result, rerender } = renderHook((rowId) => useSwipeGesture({ rowId, isEnabled: true, onSwipe }), {
    initialProps: 'invoice-1',
  });
  result.current.gesture.handlers.onStart({ translationX: -12 });

  rerender(endRowId);
  result.current.gesture.handlers.onEnd({ translationX: -100 }, true);
  await advanceTime(1);

  expect(onSwipe).toHaveBeenCalledTimes(expectedCount);
});
