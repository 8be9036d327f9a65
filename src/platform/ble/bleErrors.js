import { BleErrorCode, State } from "react-native-ble-plx";
import { DomainError } from "../../../domain/DomainError";

const REASON_BY_STATE = {
  [State.Unauthorized]: "BLUETOOTH_DENIED",
  [State.Unsupported]: "BLUETOOTH_UNSUPPORTED",
};

const REASON_BY_ERROR_CODE = {
  [BleErrorCode.BluetoothPoweredOff]: "BLUETOOTH_OFF",
  [BleErrorCode.BluetoothUnauthorized]: "BLUETOOTH_DENIED",
  [BleErrorCode.BluetoothUnsupported]: "BLUETOOTH_UNSUPPORTED",
  [BleErrorCode.LocationServicesDisabled]: "LOCATION_OFF",
};

export function assertPoweredOn(state) {
  if (state !== State.PoweredOn) {
    throw new DomainError(REASON_BY_STATE[state] ?? "BLUETOOTH_OFF", `Bluetooth state is ${state}`);
  }
}

/** Converts a BleError or a timeout to a DomainError, with `defaultReason` unless the cause is on the phone. */
export function convertBleError(error, defaultReason) {
  if (error instanceof DomainError) return error;
  return new DomainError(REASON_BY_ERROR_CODE[error.errorCode] ?? defaultReason, error.message);
}
