import * as fc from "fast-check";

import {
  changeCountry,
  createPhoneEntry,
  getPhoneMask,
  getTypedCountry,
  parsePhoneEntry,
} from "./phone-number";

describe("parsePhoneEntry", () => {
  test.each([
    ["+33 6 39 98 12 34", "DE", "+33639981234"],
    ["0033 6 39 98 12 34", "FR", "+33639981234"],
    ["0033639981234", "US", "+33639981234"],
    ["+41 (0)79 123 45 67", "FR", "+41791234567"],
    ["06.39.98.12.34", "FR", "+33639981234"],
    ["079 123 45 67", "CH", "+41791234567"],
    ["+44 7700 900123", "FR", "+447700900123"],
    ["+39 06 1234 5678", "FR", "+390612345678"],
    ["\u202A+33\u00A06\u201139\u201198\u201112\u201134\u202C", "FR", "+33639981234"],
  ] as const)("reads %p with country %s as %s", (text, country, expected) => {
    expect(parsePhoneEntry({ text, country })).toBe(expected);
  });

  test.each(["", "112", "06 39 98 12 3", "06 39 98 12 345", "+999 123456789", "none"])(
    "rejects %p",
    (text) => {
      expect(parsePhoneEntry({ text, country: "FR" })).toBeNull();
    },
  );
});

test("the mask has one slot for each typed digit", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\+?[0-9 ().-]{0,24}$/), (text) => {
      const slots = getPhoneMask({ text, country: "FR" }).filter((item) => item instanceof RegExp);
      expect(slots).toHaveLength(text.replace(/\D/g, "").length);
    }),
    { seed: 1 },
  );
});

test("a typed calling code overrides the chosen country", () => {
  expect(getTypedCountry({ text: "0041 79", country: "FR" })).toBe("CH");
});

test("choosing a country drops the typed calling code", () => {
  expect(changeCountry({ text: "+33 79 123 45 67", country: "FR" }, "CH")).toEqual({
    text: "791234567",
    country: "CH",
  });
});

test.each([
  ["IT", "IT"],
  ["AQ", "FR"],
  [null, "FR"],
])("the region %p preselects %s", (regionCode, expected) => {
  expect(createPhoneEntry(null, regionCode).country).toBe(expected);
});
