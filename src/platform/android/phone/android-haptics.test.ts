import { AndroidHaptics } from './android-haptics';

function playPattern(durationsMs) {
  const vibrate = jest.fn();
  new AndroidHaptics({}, { vibrate }, {}).playPattern(durationsMs);
  return vibrate;
}

test('playPattern adds the initial delay that Android expects', () => {
  expect(playPattern([200, 100, 400])).toHaveBeenCalledWith([0, 200, 100, 400]);
});

test('playPattern ignores an empty pattern', () => {
  expect(playPattern([])).not.toHaveBeenCalled();
});
