// expo-speech uses the Web Speech API in a browser, so the real adapter needs no stand-in.
export { createSpeechAdapter as createBrowserSpeech } from "../../src/platform/speech";
