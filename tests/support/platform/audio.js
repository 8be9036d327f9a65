/** Each chime finishes at once, unless a test gives `playChime` another implementation. */
export function createFakeAudio() {
  return { playChime: jest.fn(async () => {}) };
}
