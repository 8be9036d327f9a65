import * as Speech from "expo-speech";

// Announcements spell digits as English words, whatever the device's language is.
const SPEECH_OPTIONS = { language: "en", rate: 0.9 };

export function createSpeechAdapter() {
  return {
    /** Resolves when `text` has been spoken or stopped. Rejects on a device without a speech engine. */
    speakText: (text) =>
      new Promise((resolve, reject) => {
        Speech.speak(text, { ...SPEECH_OPTIONS, onDone: resolve, onStopped: resolve, onError: reject });
      }),
    stopSpeaking: Speech.stop,
  };
}
