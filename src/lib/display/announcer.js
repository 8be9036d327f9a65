import pTimeout from "p-timeout";
import { formatSpokenCall, RECENT_CALL_COUNT } from "./calls";

// A player or speech engine that never reports its end must not silence every later call.
const CHIME_TIMEOUT_MS = 5000;
const SPEECH_TIMEOUT_MS = 15000;

/**
 * Plays the chime and the speech of each call whole and in order. The backlog keeps the newest RECENT_CALL_COUNT
 * calls, since an older one is no longer on the screen.
 */
export function createAnnouncer({ audio, speech }) {
  let backlog = [];
  let isPlaying = false;

  async function playChime() {
    try {
      await pTimeout(audio.playChime(), { milliseconds: CHIME_TIMEOUT_MS });
    } catch (error) {
      console.warn("playChime failed", error);
    }
  }

  async function speakCall(call) {
    try {
      await pTimeout(speech.speakText(formatSpokenCall(call)), { milliseconds: SPEECH_TIMEOUT_MS });
    } catch (error) {
      console.warn("speakText failed", error);
      // Not awaited: an engine that timed out may not answer this either.
      speech.stopSpeaking();
    }
  }

  async function playBacklog() {
    isPlaying = true;
    while (backlog.length > 0) {
      const { call, isSpeechEnabled } = backlog.shift();
      await playChime();
      if (isSpeechEnabled) await speakCall(call);
    }
    isPlaying = false;
  }

  return {
    announceCall(call, { isSpeechEnabled }) {
      backlog = [...backlog, { call, isSpeechEnabled }].slice(-RECENT_CALL_COUNT);
      if (!isPlaying) playBacklog();
    },
    clearBacklog() {
      backlog = [];
    },
  };
}
