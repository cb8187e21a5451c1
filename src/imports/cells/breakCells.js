import { topicsOf } from "../layout/topics";
import { readLength } from "./lengths";
import { readSpans, readTime } from "./moments";
import { fold, isBlank } from "./text";

const PAY_WORDS = /[-–( ]*\b(?:un)?paid\b\)?|\b(?:meal|lunch|rest|break)s?\b:?/g;

/** Whether a text says that a break is paid. */
export function saysPaid(text) {
  const topics = topicsOf(text);
  return topics.has("paid") && !topics.has("unpaid");
}

function readPart(part, names) {
  if (saysPaid(part)) return [];
  const text = part.replace(PAY_WORDS, "").replace(/^[-–: ]+|[-– ]+$/g, "");
  if (isBlank(text)) return /^no/.test(part) ? [] : [null];
  const [, lengthText, remark] = text.match(/^(.*?) ?(?:\((.*)\))?$/);
  const length = readLength(lengthText);
  if (length) {
    const start = remark && (readSpans(remark, names)?.[0].start ?? readTime(remark, names));
    return [{ length, start: start?.time ?? null }];
  }
  return (
    readSpans(lengthText, names)?.map(({ start, end }) => ({ start: start.time, end: end.time })) ?? [null]
  );
}

/**
 * The unpaid breaks in a cell such as "30", "12:00-12:30" or "0:30 (12:45 PM to 1:15 PM); 0:10", each
 * `{ length, start }` or `{ start, end }`. Null if any of it is unreadable.
 */
export function readBreaks(cell, names) {
  if (isBlank(cell)) return [];
  const parts = fold(cell.replace(/\n/g, ";")).split(/ ?[;+] ?|, (?=\d+:|\d+ ?m)/);
  const breaks = parts.filter(Boolean).flatMap((part) => readPart(part, names));
  return breaks.includes(null) ? null : breaks;
}
