import { extractCode, signInSchema } from "./schemas";

test.each([
  ["12", "12"],
  ["123 456", "123456"],
  ["123-456\n", "123456"],
  ["Valid for 10 minutes: 042917.", "042917"],
  ["1234567", "123456"],
  ["code", ""],
])("extractCode(%p) is %p", (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});

test("an email address loses its case and outer spaces", () => {
  expect(signInSchema.parse({ email: " Zoe.O'Brien+Moto@Example.com " })).toEqual({
    email: "zoe.o'brien+moto@example.com",
  });
});

test.each(["", "camille", "camille@", "camille@example", "a b@example.com"])(
  "%p is not an email address",
  (email) => {
    expect(signInSchema.safeParse({ email }).success).toBe(false);
  },
);
