/** Converts `YYYY-MM-DDTHH:mm[:ss]` in Japan time to epoch milliseconds. */
export function parseJapanTime(dateTime: string) {
  return Date.parse(`${dateTime}+09:00`);
}
