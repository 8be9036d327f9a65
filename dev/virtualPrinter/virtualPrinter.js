import { createStore } from "zustand";
import { PAPER_SIZES } from "../../src/lib/printing/paper";
import { createEscPosDecoder, measureElement } from "./escPosDecoder";

const MAX_TICKET_COUNT = 50;
const PAPER_STATUS_REQUEST = [0x10, 0x04, 0x04];
const PAPER_PRESENT_STATUS = 0x12;
const NO_PAPER_STATUS = 0x72;

const DEFAULT_STATE = {
  // The phone.
  isBluetoothOn: true,
  isPermissionGranted: true,
  // The printer's switches.
  isPoweredOn: true,
  hasPaper: true,
  widthMm: 58,
  // The printer's model.
  isClassicOnly: false,
  answersStatus: true,
  acknowledgesWrites: true,
  serviceUuid: "18f0",
  writeUuid: "2af1",
  maxMtu: 185,
  bufferSize: 512,
  bytesPerMs: 16,
  // Its output. A ticket is `{ widthMm, elements }`, from one cut to the next; a fault is a violated constraint.
  tickets: [],
  faults: [],
};

/**
 * A receipt printer as a zustand store, controlled through `setState` with the keys of DEFAULT_STATE. It has a
 * bounded buffer that drains at `bytesPerMs`, and that holds its content while there is no paper.
 */
export function createVirtualPrinter(initialState) {
  const store = createStore(() => ({ ...DEFAULT_STATE, ...initialState }));
  const { getState, setState } = store;
  let decodeByte;
  let elements;
  let heldBytes;
  let bufferEmptyAt;

  function recordFault(message) {
    setState(({ faults }) => ({ faults: [...faults, message] }));
  }

  function appendElement(element) {
    const { widthMm, tickets } = getState();
    if (element.type === "cut") {
      setState({ tickets: [...tickets, { widthMm, elements: elements.splice(0) }].slice(-MAX_TICKET_COUNT) });
      return;
    }
    const { width } = measureElement(element);
    if (width > PAPER_SIZES[widthMm].widthDots) recordFault(`${width} dots do not fit on ${widthMm} mm paper`);
    elements.push(element);
  }

  function resetPrinter() {
    decodeByte = createEscPosDecoder(appendElement);
    elements = [];
    heldBytes = [];
    bufferEmptyAt = 0;
  }

  function printBytes(bytes) {
    bufferEmptyAt = Math.max(bufferEmptyAt, Date.now()) + bytes.length / getState().bytesPerMs;
    try {
      for (const byte of bytes) decodeByte(byte);
    } catch (error) {
      recordFault(error.message);
      resetPrinter();
      throw error;
    }
  }

  function hasBufferSpace(byteCount) {
    const { bufferSize, bytesPerMs } = getState();
    const usedSize = heldBytes.length + Math.max(0, bufferEmptyAt - Date.now()) * bytesPerMs;
    return usedSize + byteCount <= bufferSize;
  }

  /** Takes the bytes of one write. Returns the status byte if they request one and the printer answers. */
  function receiveBytes(bytes) {
    const { answersStatus, hasPaper, bufferSize } = getState();
    if (bytes.join() === PAPER_STATUS_REQUEST.join()) {
      if (answersStatus) return hasPaper ? PAPER_PRESENT_STATUS : NO_PAPER_STATUS;
    } else if (!hasBufferSpace(bytes.length)) {
      recordFault(`${bytes.length} bytes dropped: the buffer of ${bufferSize} bytes is full`);
    } else if (hasPaper) {
      printBytes(bytes);
    } else {
      heldBytes.push(...bytes);
    }
    return null;
  }

  resetPrinter();
  store.subscribe((state, previousState) => {
    if (!state.isPoweredOn && previousState.isPoweredOn) resetPrinter();
    if (state.hasPaper && !previousState.hasPaper) printBytes(heldBytes.splice(0));
  });

  return { ...store, hasBufferSpace, receiveBytes, recordFault };
}
