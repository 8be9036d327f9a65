import { Asset } from "expo-asset";
import chimeAsset from "../../assets/chime.wav";

/** A browser rejects playback until the page has been clicked once. */
export function createBrowserAudio() {
  return {
    playChime: () =>
      new Promise((resolve, reject) => {
        const audioElement = new window.Audio(Asset.fromModule(chimeAsset).uri);
        audioElement.onended = resolve;
        audioElement.play().catch(reject);
      }),
  };
}
