import * as logger from "firebase-functions/logger";
import { z } from "zod";
import { DomainError } from "../../domain/DomainError.js";
import { createActionHandler } from "../../functions/src/core/actionHandler.js";
import { ACTIONS_BY_CALLABLE } from "../../functions/src/createFunctions.js";

const schema = z.object({
  name: z.string("Enter a name.").min(2, "Too short.").startsWith("A", "Start with A."),
  role: z.string().optional(),
  logoUrl: z.string().nullish(),
});

function sendRequest(data, { run = (context, parameters) => parameters, headers = {} } = {}) {
  const handleRequest = createActionHandler({ save: { schema, run } }, {});
  return handleRequest({ data, rawRequest: { headers, socket: { remoteAddress: "192.0.2.1" } } });
}

afterEach(() => jest.clearAllMocks());

test.each([null, "save", {}, { action: "load" }, { action: "toString" }, { action: ["save"] }])(
  "the request %j is refused as UNKNOWN_ACTION",
  async (data) => {
    await expect(sendRequest(data)).rejects.toMatchObject({
      code: "invalid-argument",
      details: { reason: "UNKNOWN_ACTION" },
    });
  },
);

test("a null parameter is omitted unless its schema accepts null", async () => {
  const parameters = await sendRequest({ action: "save", name: "Ada", role: null, logoUrl: null });

  expect(parameters).toStrictEqual({ name: "Ada", logoUrl: null });
});

test("every action's schema has the shape that null parameters are looked up in", () => {
  const actions = Object.values(ACTIONS_BY_CALLABLE).flatMap(Object.entries);

  expect(actions.filter(([, action]) => !action.schema.shape).map(([name]) => name)).toEqual([]);
});

test.each([
  [null, "Enter a name."],
  ["b", "Too short."],
])("the invalid name %j is refused with the first message of its field", async (name, expectedMessage) => {
  await expect(sendRequest({ action: "save", name })).rejects.toMatchObject({
    code: "invalid-argument",
    details: { reason: "INVALID_INPUT", fieldErrors: { name: expectedMessage } },
  });
});

test("a refusal reaches the client with its details, and is logged without the parameters", async () => {
  const run = () => Promise.reject(new DomainError("COUNTER_BUSY", "counterId 1 is busy", { counterName: "Window A" }));

  await expect(sendRequest({ action: "save", name: "Ada" }, { run })).rejects.toMatchObject({
    code: "failed-precondition",
    message: "counterId 1 is busy",
    details: { reason: "COUNTER_BUSY", counterName: "Window A" },
  });
  expect(logger.info.mock.calls).toEqual([["Action refused", { reason: "COUNTER_BUSY" }]]);
});

test.each([
  [{}, "192.0.2.1"],
  [{ "x-forwarded-for": "192.0.2.2, 192.0.2.3" }, "192.0.2.3"],
])("with the headers %j, ipAddress is %s", async (headers, expectedAddress) => {
  const run = ({ ipAddress }) => ipAddress;

  expect(await sendRequest({ action: "save", name: "Ada" }, { run, headers })).toBe(expectedAddress);
});
