import { createSavedData } from "../../src/lib/savedData";
import { createQuerySource } from "../../src/lib/sources";
import { createFakeStorage } from "../support/platform/storage";

const createDaySource = (date) => createQuerySource("tokens", { filters: [["businessDate", "==", date]] });

async function saveDays(dates) {
  const storage = createFakeStorage();
  const savedData = createSavedData(storage);
  for (const date of dates) {
    savedData.writeData(createDaySource(date), [{ businessDate: date }]);
    await savedData.flushWrites();
  }
  return { storage, savedData };
}

test("each business date's result replaces the previous one in storage", async () => {
  const { storage } = await saveDays(["2040-03-05", "2040-03-06"]);

  expect(storage.values.size).toBe(1);
});

test("the result of an earlier business date is not returned for a later one", async () => {
  const { savedData } = await saveDays(["2040-03-05"]);

  expect(await savedData.readData(createDaySource("2040-03-06"))).toBeUndefined();
});

test("clearData discards a write that is still pending", async () => {
  const { storage, savedData } = await saveDays([]);
  savedData.writeData(createDaySource("2040-03-05"), []);

  await savedData.clearData();
  await savedData.flushWrites();

  expect(storage.values.size).toBe(0);
});

test("clearData keeps the device's settings", async () => {
  const { storage, savedData } = await saveDays(["2040-03-05"]);
  await storage.setItem("device:settings", "{}");

  await savedData.clearData();

  expect(await storage.getAllKeys()).toEqual(["device:settings"]);
});
