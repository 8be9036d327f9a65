import UPNG from "@pdf-lib/upng";
import { toByteArray } from "base64-js";
import pTimeout from "p-timeout";
import { createElement } from "react";
import { createStore } from "zustand/vanilla";
import { DomainError } from "../../domain/DomainError";
import TextCaptureSurface from "./TextCaptureSurface";

const CAPTURE_TIMEOUT_MS = 3000;

function decodePng(base64Png) {
  const png = UPNG.decode(toByteArray(base64Png).buffer);
  return { width: png.width, height: png.height, data: new Uint8Array(UPNG.toRGBA8(png)[0]) };
}

/**
 * Draws text with the operating system's text engine, which shapes and wraps every script. `rasterizeText` resolves
 * to an RGBA image of black text on white, one pixel per dot. It works only while `Surface` is mounted.
 */
export function createTextRasterizerAdapter() {
  const requestStore = createStore(() => ({ requests: [] }));
  let lastRequestId = 0;

  async function rasterizeText({ text, isBold, fontSizeDots, widthDots }) {
    const id = ++lastRequestId;
    const capture = new Promise((onCapture) => {
      const request = { id, text, isBold, fontSizeDots, widthDots, onCapture };
      requestStore.setState(({ requests }) => ({ requests: [...requests, request] }));
    });
    try {
      return decodePng(await pTimeout(capture, { milliseconds: CAPTURE_TIMEOUT_MS }));
    } catch (error) {
      throw new DomainError("TICKET_RENDER_FAILED", `text capture failed: ${error.message ?? error}`);
    } finally {
      requestStore.setState(({ requests }) => ({ requests: requests.filter((request) => request.id !== id) }));
    }
  }

  return { Surface: () => createElement(TextCaptureSurface, { requestStore }), rasterizeText };
}
