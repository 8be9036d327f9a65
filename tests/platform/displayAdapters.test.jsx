import { render, waitFor } from "@testing-library/react-native";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Camera } from "expo-camera";
import { lockAsync, OrientationLock, unlockAsync } from "expo-screen-orientation";
import * as Speech from "expo-speech";
import { createAudioAdapter } from "../../src/platform/audio";
import { createCameraAdapter } from "../../src/platform/camera";
import { createScreenAdapter } from "../../src/platform/screen";
import { createSpeechAdapter } from "../../src/platform/speech";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock("expo-camera", () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock("expo-navigation-bar", () => ({ NavigationBar: () => null }));
jest.mock("expo-screen-orientation", () => ({
  OrientationLock: { LANDSCAPE: 5 },
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
}));
jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn() }));

/** Like the native player, it stays silent at its end position until it is rewound. */
function installPlayer(finalStatus) {
  const player = {
    listeners: new Set(),
    playCount: 0,
    isAtEnd: false,
    seekTo: async () => (player.isAtEnd = false),
    addListener(_eventName, listener) {
      player.listeners.add(listener);
      return { remove: () => player.listeners.delete(listener) };
    },
    play() {
      if (player.isAtEnd) return;
      player.isAtEnd = true;
      player.playCount += 1;
      player.listeners.forEach((listener) => listener(finalStatus));
    },
  };
  createAudioPlayer.mockReturnValue(player);
  return player;
}

beforeEach(() => jest.clearAllMocks());

describe("audio", () => {
  test("playChime replays with one player and one listener, in silent mode too", async () => {
    const player = installPlayer({ didJustFinish: true, error: null });
    const { playChime } = createAudioAdapter();

    for (let count = 0; count < 3; count += 1) await playChime();

    expect(player.playCount).toBe(3);
    expect(player.listeners.size).toBe(1);
    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
    expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true });
  });

  test("playChime rejects on a playback error", async () => {
    installPlayer({ didJustFinish: false, error: "decoder failed" });

    await expect(createAudioAdapter().playChime()).rejects.toThrow("decoder failed");
  });
});

describe("speech", () => {
  test.each(["onDone", "onStopped"])("speakText resolves on %s", async (callbackName) => {
    Speech.speak.mockImplementation((_text, options) => options[callbackName]());

    await expect(createSpeechAdapter().speakText("B, one")).resolves.toBeUndefined();
  });

  test("speakText rejects on a device without a speech engine", async () => {
    Speech.speak.mockImplementation((_text, { onError }) => onError(new Error("no engine")));

    await expect(createSpeechAdapter().speakText("B, one")).rejects.toThrow("no engine");
  });
});

test.each([
  ["granted", { granted: true, canAskAgain: true }],
  ["denied", { granted: false, canAskAgain: true }],
  ["blocked", { granted: false, canAskAgain: false }],
])("the camera's requestPermission resolves to %s for %j", async (expectedPermission, response) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(response);

  expect(await createCameraAdapter().requestPermission()).toBe(expectedPermission);
});

test("FullScreenLandscape locks the orientation until it unmounts", async () => {
  const { FullScreenLandscape } = createScreenAdapter();
  const view = render(<FullScreenLandscape />);
  expect(lockAsync).toHaveBeenCalledWith(OrientationLock.LANDSCAPE);
  expect(unlockAsync).not.toHaveBeenCalled();

  view.unmount();

  await waitFor(() => expect(unlockAsync).toHaveBeenCalledTimes(1));
});
