import { createAnnouncer } from "../../src/lib/display/announcer";

const SOUND_DURATION_MS = 1000;

/** Each sound lasts SOUND_DURATION_MS on the fake clock and records its start and end in `events`. */
function createRecordingAnnouncer() {
  const events = [];
  async function playSound(name) {
    events.push(`start ${name}`);
    await new Promise((resolve) => setTimeout(resolve, SOUND_DURATION_MS));
    events.push(`end ${name}`);
  }
  const audio = { playChime: jest.fn(() => playSound("chime")) };
  const speech = { speakText: jest.fn(playSound), stopSpeaking: jest.fn() };
  const announcer = createAnnouncer({ audio, speech });
  const announceNumber = (number, isSpeechEnabled = true) =>
    announcer.announceCall({ label: `B${number}`, counterName: "Desk" }, { isSpeechEnabled });
  return { announcer, announceNumber, audio, speech, events };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, "warn").mockImplementation(() => {});
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("each chime and each speech ends before the next sound starts", async () => {
  const { announceNumber, events } = createRecordingAnnouncer();

  announceNumber(1);
  announceNumber(2);
  await jest.runAllTimersAsync();

  const expectedSounds = ["chime", "B, one, Desk", "chime", "B, two, Desk"];
  expect(events).toEqual(expectedSounds.flatMap((name) => [`start ${name}`, `end ${name}`]));
});

test("only the chime plays if speech is disabled", async () => {
  const { announceNumber, events } = createRecordingAnnouncer();

  announceNumber(1, false);
  await jest.runAllTimersAsync();

  expect(events).toEqual(["start chime", "end chime"]);
});

test("a burst of 10,000 calls plays the first call and the newest six", async () => {
  const { announceNumber, speech } = createRecordingAnnouncer();

  for (let number = 1; number <= 10000; number += 1) announceNumber(number);
  await jest.runAllTimersAsync();

  expect(speech.speakText).toHaveBeenCalledTimes(7);
  expect(speech.speakText).toHaveBeenLastCalledWith("B, one zero zero zero zero, Desk");
});

test("a failed chime is followed by its speech", async () => {
  const { announceNumber, audio, events } = createRecordingAnnouncer();
  audio.playChime.mockRejectedValueOnce(new Error("no audio output"));

  announceNumber(1);
  await jest.runAllTimersAsync();

  expect(events).toEqual(["start B, one, Desk", "end B, one, Desk"]);
});

test("speech that never ends is stopped, and the next call plays", async () => {
  const { announceNumber, speech, events } = createRecordingAnnouncer();
  speech.speakText.mockReturnValueOnce(new Promise(() => {}));

  announceNumber(1);
  announceNumber(2);
  await jest.runAllTimersAsync();

  expect(speech.stopSpeaking).toHaveBeenCalledTimes(1);
  expect(events.at(-1)).toBe("end B, two, Desk");
});

test("clearBacklog drops the calls that have not started", async () => {
  const { announcer, announceNumber, audio } = createRecordingAnnouncer();
  announceNumber(1);
  announceNumber(2);

  announcer.clearBacklog();
  await jest.runAllTimersAsync();

  expect(audio.playChime).toHaveBeenCalledTimes(1);
});
