import { getCountries } from "libphonenumber-js";

import { searchCountries } from "./countries";

test("an empty query lists every country that has phone numbers", () => {
  expect(searchCountries("", "FR").sort()).toEqual(getCountries().sort());
});

test("the selected country comes first", () => {
  expect(searchCountries("", "JP").slice(0, 2)).toEqual(["JP", "AF"]);
});

test.each([
  [" REUNION ", "RE"],
  ["zeal", "NZ"],
  ["+81", "JP"],
])("the query %j finds %s", (query, expected) => {
  expect(searchCountries(query, "FR")).toEqual([expected]);
});
