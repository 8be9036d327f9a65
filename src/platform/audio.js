import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import chimeAsset from "../../assets/chime.wav";

export function createAudioAdapter() {
  let player;
  let statusSubscription;

  /** Resolves when the chime has played to its end. The player is created on first use, since only displays need it. */
  async function playChime() {
    if (!player) {
      await setAudioModeAsync({ playsInSilentMode: true });
      // On iOS, deactivating the audio session at the end of the chime would cut off the speech that follows it.
      player = createAudioPlayer(chimeAsset, { keepAudioSessionActive: true });
    }
    // A finished player stays at its end position.
    await player.seekTo(0);
    return new Promise((resolve, reject) => {
      statusSubscription?.remove();
      statusSubscription = player.addListener("playbackStatusUpdate", ({ didJustFinish, error }) => {
        if (error) reject(new Error(`chime playback failed: ${error}`));
        else if (didJustFinish) resolve();
      });
      player.play();
    });
  }

  return { playChime };
}
