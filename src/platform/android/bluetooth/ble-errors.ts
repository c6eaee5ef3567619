import type { BleError } from 'react-native-ble-plx';

import { BluetoothError, type BluetoothErrorCode } from '../../bluetooth';

/** The keys are values of `BleErrorCode`. */
const CODES_BY_BLE_ERROR: Partial<Record<number, BluetoothErrorCode>> = {
  100: 'bluetooth-off', // BluetoothUnsupported
  101: 'permission-denied', // BluetoothUnauthorized
  102: 'bluetooth-off', // BluetoothPoweredOff
  201: 'disconnected', // DeviceDisconnected
  205: 'disconnected', // DeviceNotConnected
  601: 'location-off', // LocationServicesDisabled
};

/** The keys are values of `BleATTErrorCode`. */
const CODES_BY_ATT_ERROR: Partial<Record<number, BluetoothErrorCode>> = {
  2: 'read-not-permitted',
};

type Stage = 'scan' | 'connection' | 'operation';

export function convertBleError(error: unknown, stage: Stage): BluetoothError {
  if (error instanceof BluetoothError) return error;
  const bleError = error as Partial<BleError>;
  const errorCode = bleError.errorCode ?? 0;
  const attErrorCode = bleError.attErrorCode ?? 0;
  return new BluetoothError(
    selectCode(errorCode, attErrorCode, stage),
    `BLE ${stage} failed: errorCode=${errorCode}, attErrorCode=${attErrorCode}`,
    { cause: error },
  );
}

function selectCode(errorCode: number, attErrorCode: number, stage: Stage): BluetoothErrorCode {
  const code = CODES_BY_BLE_ERROR[errorCode];
  if (stage === 'operation') return code ?? CODES_BY_ATT_ERROR[attErrorCode] ?? 'operation-failed';
  // The library reports a failed attempt, such as GATT status 133, as a disconnection.
  return code === undefined || code === 'disconnected' ? `${stage}-failed` : code;
}
