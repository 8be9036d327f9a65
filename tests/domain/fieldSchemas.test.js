import {
  createIntegerSchema,
  createTextSchema,
  emailSchema,
  idListSchema,
  idSchema,
  requestIdSchema,
} from "../../domain/schemas/fields.js";

const nameSchema = createTextSchema({ label: "a name", minLength: 2, maxLength: 5 });
const hourSchema = createIntegerSchema({ minimum: 0, maximum: 23 });

function listMessages(schema, value) {
  return schema.safeParse(value).error?.issues.map(({ message }) => message) ?? [];
}

test.each(["", "a/b", "..", "__name__", "a".repeat(129), "id\n", 7, null])("idSchema refuses %j", (value) => {
  expect(idSchema.safeParse(value).success).toBe(false);
});

test("idListSchema drops repeated ids and keeps the order", () => {
  expect(idListSchema.parse(["b-1", "a_2", "b-1"])).toEqual(["b-1", "a_2"]);
});

test("requestIdSchema lowercases a UUID, so that both cases name one request", () => {
  expect(requestIdSchema.parse("0F8FAD5B-D9CB-469F-A165-70867728950E")).toBe("0f8fad5b-d9cb-469f-a165-70867728950e");
});

test("emailSchema trims and lowercases", () => {
  expect(emailSchema.parse(" Staff@Example.COM ")).toBe("staff@example.com");
});

test.each(["", "staff", "staff@", "a b@example.com", "a@example.com\nbcc: b@example.com", undefined])(
  "emailSchema refuses %j with one message",
  (value) => {
    expect(listMessages(emailSchema, value)).toEqual(["Enter an email address, like name@company.com."]);
  },
);

test.each([
  ["collapses whitespace and control characters", " a\t\u001b\n b ", "a b"],
  ["composes accents", "Zoe\u0308", "Zoë"],
  ["counts an emoji as one character", "😀".repeat(5), "😀".repeat(5)],
])("a text schema %s", (_, text, expectedText) => {
  expect(nameSchema.parse(text)).toBe(expectedText);
});

test.each([
  [" \n", "Enter a name."],
  [undefined, "Enter a name."],
  ["a", "Use at least 2 characters."],
  ["abcdef", "Use at most 5 characters."],
])("a text schema refuses %j with %s", (value, expectedMessage) => {
  expect(listMessages(nameSchema, value)).toEqual([expectedMessage]);
});

test.each([
  [0, 0],
  [" 07 ", 7],
  ["23", 23],
])("an integer schema parses %j to %i", (value, expectedNumber) => {
  expect(hourSchema.parse(value)).toBe(expectedNumber);
});

test.each(["", " ", "1e1", "0x1", "-1", 24, 1.5, NaN, null])("an integer schema refuses %j with its range", (value) => {
  expect(listMessages(hourSchema, value)).toEqual(["Enter a whole number from 0 to 23."]);
});
