import { BluetoothError } from '../../bluetooth';
import { AndroidErrorLog } from './android-error-log';

const SECRET_URL = 'https://hooks.example/secret';

function logError(error) {
  const logger = { warn: jest.fn() };
  new AndroidErrorLog(logger).logError('send-alert', error);
  return logger.warn.mock.lastCall;
}

test('a line names the operation, the error class and its code, without the message', () => {
  expect(logError(new BluetoothError('disconnected', SECRET_URL))).toEqual([
    'Operation failed: operationName=send-alert, name=BluetoothError, code=disconnected',
  ]);
});

test.each([
  { description: 'a thrown string', error: SECRET_URL },
  { description: 'a URL as name and code', error: { name: SECRET_URL, code: SECRET_URL } },
  { description: 'null', error: null },
])('$description is logged as an unknown error', ({ error }) => {
  expect(logError(error)).toEqual([
    'Operation failed: operationName=send-alert, name=unknown, code=none',
  ]);
});
