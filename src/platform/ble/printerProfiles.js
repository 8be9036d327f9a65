import { fullUUID } from "react-native-ble-plx";
import { DomainError } from "../../../domain/DomainError";

/** The service and write characteristic of common ESC/POS printers, in order of preference. */
const KNOWN_PROFILES = [
  ["18f0", "2af1"],
  ["49535343-fe7d-4ae5-8fa9-9fafd205e455", "49535343-8841-43f4-a8d4-ecbe34729bb3"],
  ["ff00", "ff02"],
  ["e7810a71-73ae-499d-8c15-faa9aef0c3f2", "bef8d6c9-9c21-4c9e-b632-bd58c1009f9f"],
].map(([serviceUuid, writeUuid]) => ({ serviceUuid: fullUUID(serviceUuid), writeUuid: fullUUID(writeUuid) }));

// Pocket photo and sticker printers, which have a protocol of their own.
const NON_ESC_POS_SERVICE_UUID = fullUUID("ae30");

// Services defined by the Bluetooth SIG. Their writable characteristics are settings, such as the device name.
const STANDARD_SERVICE_PATTERN = /^000018[0-7]/;

const PRINTER_NAME_PATTERN = /print|\bpos|^(mtp|mpt|rpp|pt-|xp-|tm-)/i;

/** Many printers advertise no service, so this only ranks scan results and never filters them. */
export function isLikelyPrinter(name, advertisedServiceUuids) {
  return (
    PRINTER_NAME_PATTERN.test(name) ||
    KNOWN_PROFILES.some(({ serviceUuid }) => advertisedServiceUuids.includes(serviceUuid))
  );
}

function findWriteCharacteristic(characteristics) {
  const candidates = characteristics.filter((item) => item.isWritableWithResponse || item.isWritableWithoutResponse);
  for (const { serviceUuid, writeUuid } of KNOWN_PROFILES) {
    const match = candidates.find(({ serviceUUID, uuid }) => serviceUUID === serviceUuid && uuid === writeUuid);
    if (match) return match;
  }
  if (characteristics.some(({ serviceUUID }) => serviceUUID === NON_ESC_POS_SERVICE_UUID)) return undefined;
  return candidates.find(({ serviceUUID }) => !STANDARD_SERVICE_PATTERN.test(serviceUUID));
}

/** Selects the characteristic that takes ESC/POS bytes, and those of its service on which a status may arrive. */
export function selectCharacteristics(characteristics) {
  const writeCharacteristic = findWriteCharacteristic(characteristics);
  if (!writeCharacteristic) {
    throw new DomainError("PRINTER_UNSUPPORTED", `none of ${characteristics.length} characteristics accepts ESC/POS`);
  }
  const statusCharacteristics = characteristics.filter(
    ({ serviceUUID, isNotifiable, isIndicatable }) =>
      serviceUUID === writeCharacteristic.serviceUUID && (isNotifiable || isIndicatable),
  );
  return { writeCharacteristic, statusCharacteristics };
}
