import { z } from "zod";

import { createMemoryStorage } from "@/dev/devices/memory-storage";
import { captureWarnings } from "@/test/helpers/test-services";

import { createStoredValue } from "./stored-value";

const schema = z.object({ count: z.number() });

beforeEach(captureWarnings);

test("reads what it wrote", async () => {
  const storedValue = createStoredValue(createMemoryStorage(), "key", schema);

  await storedValue.write({ count: 3 });

  expect(await storedValue.read()).toEqual({ count: 3 });
});

test.each([
  ["truncated JSON", '{"version":1,"value":{"cou'],
  ["another format version", '{"version":2,"value":{"count":3}}'],
  ["a value of the wrong shape", '{"version":1,"value":{"count":"3"}}'],
])("reads %s as null", async (_name, text) => {
  const storage = createMemoryStorage(new Map([["key", text]]));

  expect(await createStoredValue(storage, "key", schema).read()).toBeNull();
});

test("logs no stored text when a value is unreadable", async () => {
  const warn = captureWarnings();
  const storage = createMemoryStorage(new Map([["key", "secret token"]]));

  await createStoredValue(storage, "key", schema).read();

  expect(warn.mock.calls).toEqual([[expect.not.stringContaining("secret")]]);
});
