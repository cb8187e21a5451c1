import { topicsOf } from "../layout/topics";
import { readBreaks } from "./breakCells";
import { calendarNames, dateOrderOf, usesHalfDays } from "./calendarNames";
import { readLength } from "./lengths";
import { readDate, readSpans, readTime, readTitleDate, readWeekday } from "./moments";
import { remembering } from "./text";

/** The readers of single cells, for one file. */
export function cellReaders(locale) {
  const names = calendarNames(locale);
  const withNames = (read) => remembering((cell) => read(cell, names));
  return {
    localOrder: dateOrderOf(locale),
    usesHalfDays: usesHalfDays(locale),
    date: withNames(readDate),
    time: withNames(readTime),
    spans: withNames(readSpans),
    weekday: withNames(readWeekday),
    titleDate: withNames(readTitleDate),
    breaks: withNames(readBreaks),
    length: remembering(readLength),
    topics: remembering(topicsOf),
  };
}
