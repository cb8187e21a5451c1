import { remembering } from "../../utils/remembering";
import { topicsOf } from "../layout/topics";
import { readBreaks } from "./breakCells";
import { calendarNames, dateOrderOf, usesHalfDays } from "./calendarNames";
import { readLength } from "./lengths";
import { readDate, readSpans, readTime, readTitleDate, readWeekday } from "./moments";
import { fold } from "./text";

// A file repeats the same few dates, times and amounts.
const once = (read) => remembering((cell = "") => read(cell));

/** The readers of single cells, for one file. */
export function cellReaders(locale) {
  const names = calendarNames(locale);
  const withNames = (read) => once((cell) => read(cell, names));
  return {
    localOrder: dateOrderOf(locale),
    usesHalfDays: usesHalfDays(locale),
    date: withNames(readDate),
    time: withNames(readTime),
    spans: withNames(readSpans),
    weekday: withNames(readWeekday),
    titleDate: withNames(readTitleDate),
    breaks: withNames(readBreaks),
    length: once(readLength),
    topics: once(topicsOf),
    hasFigure: once((cell) => /\d|noon|midnight/.test(fold(cell))),
  };
}
