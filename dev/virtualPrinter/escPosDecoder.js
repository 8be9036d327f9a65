import { fromByteArray } from "base64-js";
import { CHARACTER_CELL, LINE_HEIGHT_DOTS } from "../../src/lib/printing/paper";

const NUL = 0x00;
const LINE_FEED = 0x0a;
const COMMAND_PREFIXES = { 0x1b: "ESC", 0x1c: "FS", 0x1d: "GS" };
const ALIGNMENTS = ["left", "center", "right"];
const DEFAULT_STYLE = { alignment: "left", isBold: false, widthScale: 1, heightScale: 1 };

function assertSupported(isSupported, description) {
  if (!isSupported) throw new Error(`unsupported ESC/POS input: ${description}`);
}

/** The size in dots of a text or image element. */
export function measureElement(element) {
  if (element.type === "image") return element.bitmap;
  return {
    width: element.text.length * CHARACTER_CELL.widthDots * element.widthScale,
    height: Math.max(LINE_HEIGHT_DOTS, CHARACTER_CELL.heightDots * element.heightScale),
  };
}

/**
 * Creates `decodeByte(byte)`, a streaming decoder of the ESC/POS subset that cheap printers share. It throws on any
 * other input. `onElement` receives `{ type: "cut" }`,
 * `{ type: "image", alignment, bitmap }` and, per line, `{ type: "text", text, ...style }`.
 */
export function createEscPosDecoder(onElement) {
  let style = DEFAULT_STYLE;
  let line = null;

  function* readParameter(commandName, isSupported) {
    const value = yield;
    assertSupported(isSupported(value), `${commandName} ${value}`);
    return value;
  }

  function* readUint16() {
    const lowByte = yield;
    return lowByte + (yield) * 256;
  }

  function* readRasterImage() {
    yield* readParameter("GS v", (value) => value === 0x30);
    yield* readParameter("GS v 0", (mode) => mode === 0);
    const width = (yield* readUint16()) * 8;
    const height = yield* readUint16();
    assertSupported(line === null, "an image in the middle of a line");
    const bytes = new Uint8Array((width * height) / 8);
    for (let index = 0; index < bytes.length; index++) bytes[index] = yield;
    onElement({ type: "image", alignment: style.alignment, bitmap: { width, height, data: fromByteArray(bytes) } });
  }

  function* readCommand(name) {
    switch (name) {
      case "ESC @":
        style = DEFAULT_STYLE;
        line = null;
        return;
      case "FS .":
        return;
      // Font A and code page 437 are the only ones.
      case "ESC M":
      case "ESC t":
        return yield* readParameter(name, (value) => value === 0);
      case "ESC E":
        style = { ...style, isBold: (yield* readParameter(name, (value) => value <= 1)) === 1 };
        return;
      case "ESC a":
        style = { ...style, alignment: ALIGNMENTS[yield* readParameter(name, (value) => value in ALIGNMENTS)] };
        return;
      case "GS !": {
        const size = yield* readParameter(name, (value) => (value & 0x88) === 0);
        style = { ...style, widthScale: (size >> 4) + 1, heightScale: (size & 0x0f) + 1 };
        return;
      }
      case "GS V":
        yield* readParameter(name, (value) => value <= 1);
        return onElement({ type: "cut" });
      case "GS v":
        return yield* readRasterImage();
      default:
        assertSupported(false, `command ${name}`);
    }
  }

  function appendCharacter(byte) {
    assertSupported(byte >= 0x20 && byte <= 0x7e, `byte 0x${byte.toString(16)}`);
    line ??= { type: "text", text: "", ...style };
    line.text += String.fromCharCode(byte);
  }

  function* readStream() {
    while (true) {
      const byte = yield;
      if (byte in COMMAND_PREFIXES) {
        yield* readCommand(`${COMMAND_PREFIXES[byte]} ${String.fromCharCode(yield)}`);
      } else if (byte === LINE_FEED) {
        onElement(line ?? { type: "text", text: "", ...style });
        line = null;
      } else if (byte !== NUL) {
        appendCharacter(byte);
      }
    }
  }

  const stream = readStream();
  stream.next();
  return (byte) => void stream.next(byte);
}
