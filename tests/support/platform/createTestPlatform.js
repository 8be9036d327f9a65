import { randomUUID } from "node:crypto";
import { createFakeAudio } from "./audio";
import { createFakeBilling } from "./billing";
import { createFakeBluetooth } from "./bluetooth";
import { createFakeCamera } from "./camera";
import { createFakeFileSharing } from "./fileSharing";
import { createFakeImagePicker } from "./imagePicker";
import { createFakeNetwork } from "./network";
import { createFakeScreen } from "./screen";
import { createFakeSocialSignIn } from "./socialSignIn";
import { createFakeSpeech } from "./speech";
import { createFakeStorage } from "./storage";
import { createFakeTextRasterizer } from "./textRasterizer";

export function createTestPlatform(overrides) {
  return {
    audio: createFakeAudio(),
    billing: createFakeBilling(),
    bluetooth: createFakeBluetooth(),
    camera: createFakeCamera(),
    fileSharing: createFakeFileSharing(),
    imagePicker: createFakeImagePicker(),
    network: createFakeNetwork(),
    screen: createFakeScreen(),
    socialSignIn: createFakeSocialSignIn(),
    speech: createFakeSpeech(),
    storage: createFakeStorage(),
    textRasterizer: createFakeTextRasterizer(),
    device: { createUuid: randomUUID, getTimeZone: () => "Europe/London" },
    haptics: { notifySuccess: jest.fn() },
    ...overrides,
  };
}
