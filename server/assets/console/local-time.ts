import { getElement } from "./dom";

const LOCALE = "en-GB";
const TIME_OPTIONS = { hour: "2-digit", minute: "2-digit" } as const;
const DATE_OPTIONS = { day: "numeric", month: "short", year: "numeric", ...TIME_OPTIONS } as const;
const FORMATS = {
  minutes: new Intl.DateTimeFormat(LOCALE, TIME_OPTIONS),
  seconds: new Intl.DateTimeFormat(LOCALE, { ...TIME_OPTIONS, second: "2-digit" }),
  date: new Intl.DateTimeFormat(LOCALE, DATE_OPTIONS),
  full: new Intl.DateTimeFormat(LOCALE, { ...DATE_OPTIONS, timeZoneName: "short" }),
};

/** Writes each `<time data-format>` in the browser's time zone. */
export function renderLocalTimes(page: Document): void {
  page.querySelectorAll<HTMLTimeElement>("time[data-format]").forEach((element) => {
    const format = FORMATS[element.dataset.format as keyof typeof FORMATS];
    element.textContent = format.format(new Date(element.dateTime));
  });
}

export function startClock(): void {
  function renderClock(): void {
    getElement("clock").textContent = FORMATS.seconds.format(new Date());
  }
  renderClock();
  setInterval(renderClock, 1000);
}
