import { fromByteArray, toByteArray } from "base64-js";
import { BleErrorCode, fullUUID, State } from "react-native-ble-plx";

export const VIRTUAL_PRINTER = { id: "DC:0D:30:00:00:01", name: "Virtual Printer" };

const DEFAULT_MTU = 23;
const ATT_HEADER_SIZE = 3;
const ADVERTISING_INTERVAL_MS = 300;
const BUFFER_POLL_INTERVAL_MS = 5;
// How long a phone keeps reporting a connection to a peripheral that has lost power.
const SUPERVISION_TIMEOUT_MS = 5000;

function createBleError(errorCodeName) {
  return Object.assign(new Error(errorCodeName), { errorCode: BleErrorCode[errorCodeName] });
}

function waitForDuration(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** The Device of one connection to `printer`, with the ble-plx methods that the app uses. */
function createConnectedDevice(printer) {
  let mtu = DEFAULT_MTU;
  let isDiscovered = false;
  let disconnectsAt = Infinity;
  let notifyStatus = null;
  const isLinkLost = () => disconnectsAt !== Infinity;
  const unsubscribe = printer.subscribe(({ isPoweredOn, isBluetoothOn }) => {
    if (!isBluetoothOn) disconnectsAt = 0;
    else if (!isPoweredOn && !isLinkLost()) disconnectsAt = Date.now() + SUPERVISION_TIMEOUT_MS;
  });

  async function writeValue(base64Value, isAcknowledged) {
    const bytes = toByteArray(base64Value);
    if (bytes.length > mtu - ATT_HEADER_SIZE || isAcknowledged !== printer.getState().acknowledgesWrites) {
      printer.recordFault(`refused a write of ${bytes.length} bytes with MTU ${mtu}, isAcknowledged ${isAcknowledged}`);
      throw createBleError("CharacteristicWriteFailed");
    }
    const isBlocked = () => isAcknowledged && (isLinkLost() || !printer.hasBufferSpace(bytes.length));
    while (Date.now() < disconnectsAt && isBlocked()) await waitForDuration(BUFFER_POLL_INTERVAL_MS);
    if (Date.now() >= disconnectsAt) throw createBleError("DeviceNotConnected");
    if (isLinkLost()) return;
    const status = printer.receiveBytes(bytes);
    if (status !== null) notifyStatus?.(null, { value: fromByteArray(Uint8Array.of(status)) });
  }

  function createServices() {
    const { serviceUuid, writeUuid, acknowledgesWrites } = printer.getState();
    const deviceName = { serviceUUID: fullUUID("1800"), uuid: fullUUID("2a00"), isWritableWithResponse: true };
    const status = {
      serviceUUID: fullUUID(serviceUuid),
      uuid: fullUUID("2af0"),
      isNotifiable: true,
      monitor: (listener) => (notifyStatus = listener),
    };
    const input = {
      serviceUUID: fullUUID(serviceUuid),
      uuid: fullUUID(writeUuid),
      isWritableWithResponse: acknowledgesWrites,
      isWritableWithoutResponse: !acknowledgesWrites,
      writeWithResponse: (value) => writeValue(value, true),
      writeWithoutResponse: (value) => writeValue(value, false),
    };
    return [[deviceName], [status, input]].map((characteristics) => ({ characteristics: async () => characteristics }));
  }

  return {
    mtu,
    async discoverAllServicesAndCharacteristics() {
      isDiscovered = true;
    },
    async services() {
      if (!isDiscovered) throw createBleError("ServicesNotDiscovered");
      return createServices();
    },
    async requestMTU(requestedMtu) {
      mtu = Math.min(requestedMtu, printer.getState().maxMtu);
      return { mtu };
    },
    cancelConnection() {
      disconnectsAt = 0;
      unsubscribe();
    },
  };
}

/** A stand-in for the BleManager of react-native-ble-plx, with `printer` as the only peripheral in range. */
export function createVirtualBleManager(printer) {
  let connectedDevice = null;
  let advertisingTimer = null;

  function getBluetoothState() {
    const { isPermissionGranted, isBluetoothOn } = printer.getState();
    if (!isPermissionGranted) return State.Unauthorized;
    return isBluetoothOn ? State.PoweredOn : State.PoweredOff;
  }

  function isAdvertising() {
    const { isPoweredOn, isClassicOnly } = printer.getState();
    return isPoweredOn && !isClassicOnly && !connectedDevice;
  }

  return {
    onStateChange(listener, shouldEmitCurrentState) {
      if (shouldEmitCurrentState) listener(getBluetoothState());
      return { remove: printer.subscribe(() => listener(getBluetoothState())) };
    },

    // The printer advertises no service, so a filtered scan does not find it.
    async startDeviceScan(serviceUuids, options, listener) {
      advertisingTimer = setInterval(() => {
        if (getBluetoothState() !== State.PoweredOn) listener(createBleError("BluetoothPoweredOff"), null);
        else if (isAdvertising() && !serviceUuids) listener(null, { ...VIRTUAL_PRINTER, serviceUUIDs: null });
      }, ADVERTISING_INTERVAL_MS);
    },

    async stopDeviceScan() {
      clearInterval(advertisingTimer);
    },

    async connectToDevice(deviceId, { timeout }) {
      if (connectedDevice) throw createBleError("DeviceAlreadyConnected");
      const timeoutAt = Date.now() + timeout;
      while (deviceId !== VIRTUAL_PRINTER.id || !isAdvertising()) {
        if (Date.now() >= timeoutAt) throw createBleError("OperationTimedOut");
        await waitForDuration(Math.min(ADVERTISING_INTERVAL_MS, timeoutAt - Date.now()));
      }
      connectedDevice = createConnectedDevice(printer);
      return connectedDevice;
    },

    async cancelDeviceConnection() {
      if (!connectedDevice) throw createBleError("DeviceNotConnected");
      connectedDevice.cancelConnection();
      connectedDevice = null;
    },
  };
}
