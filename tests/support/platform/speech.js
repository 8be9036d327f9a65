/** Each text is spoken at once, unless a test gives `speakText` another implementation. */
export function createFakeSpeech() {
  return { speakText: jest.fn(async () => {}), stopSpeaking: jest.fn(async () => {}) };
}
