import {
  formatCoordinates,
  formatDate,
  formatDay,
  formatDistance,
  formatDuration,
  formatTime,
  getDurationParts,
  getInitials,
} from "./format";

const NOW = new Date(2027, 0, 10, 0, 30);

test.each([
  [0, "0 m"],
  [-3, "0 m"],
  [114, "110 m"],
  [996, "1.0 km"],
  [16_480, "16.5 km"],
  [99_960, "100 km"],
  [312_400, "312 km"],
])("formatDistance(%d) is %s", (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

test.each([
  [0, "0 min"],
  [5, "1 min"],
  [1440, "24 min"],
  [3590, "1 h"],
  [4680, "1 h 18 min"],
])("formatDuration(%d) is %s", (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test.each([
  [4680, { value: "78", unit: "min" }],
  [7500, { value: "2:05", unit: "h" }],
])("getDurationParts(%d) is %j", (durationS, expected) => {
  expect(getDurationParts(durationS)).toEqual(expected);
});

test("formatTime uses the 24-hour clock", () => {
  expect(formatTime(new Date(2027, 0, 7, 17, 4))).toBe("17:04");
});

test.each([
  [new Date(2027, 0, 10, 0, 5), "Today"],
  [new Date(2027, 0, 9, 23, 55), "Yesterday"],
  [new Date(2027, 0, 7), "Thu 7 Jan"],
  [new Date(2026, 11, 31), "31 Dec 2026"],
])("formatDay(%p) is %s", (date, expected) => {
  expect(formatDay(date, NOW)).toBe(expected);
});

test.each([
  [new Date(2027, 0, 3), "3 January"],
  [new Date(2026, 5, 3), "3 June 2026"],
])("formatDate(%p) is %s", (date, expected) => {
  expect(formatDate(date, NOW)).toBe(expected);
});

test("formatCoordinates keeps five decimals and the sign", () => {
  expect(formatCoordinates({ lat: 16.2412345, lon: -61.5 })).toBe("16.24123, -61.50000");
});

test.each([
  ["Léa Moreau", "LM"],
  ["  éloïse de la Tour ", "ÉT"],
  ["李雷", "李"],
  ["Léa Moreau (work)", "LM"],
  ["🏍", "🏍"],
  ["", ""],
])("getInitials(%p) is %p", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
