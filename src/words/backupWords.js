import { formatDate } from "../utils/dates";
import { listInWords, plural } from "../utils/numbers";

const MOST_NAMED = 5;

function nameStub({ jobId, payDate, periodEnd }, jobs) {
  const date = payDate ?? periodEnd;
  return `${jobs.find(({ id }) => id === jobId).name}, ${date ? formatDate(date) : "undated"}`;
}

function listStubs(stubs, jobs) {
  const named = stubs.slice(0, MOST_NAMED).map((stub) => `• ${nameStub(stub, jobs)}`);
  const more = stubs.length > MOST_NAMED ? [`• and ${stubs.length - MOST_NAMED} more`] : [];
  return [...named, ...more].join("\n");
}

export const unreadablePicturesQuestion = (stubs, jobs) => ({
  title: `Save it without ${plural(stubs.length, "picture")}?`,
  message: `The backup holds every record, but the picture could not be read for:\n${listStubs(stubs, jobs)}`,
  action: "Save the backup",
});

/** `unpictured` are the backup's paystubs whose pictures are missing or damaged. */
export function restoreQuestion(savedOn, tables, unpictured) {
  const contents = listInWords(
    ["job", "shift", "paystub"].map((noun) => plural(tables[`${noun}s`].length, noun)),
  );
  const paragraphs = [
    `It was saved on ${formatDate(savedOn)}, and holds ${contents}.`,
    unpictured.length > 0 &&
      `Every record is whole, but the picture is missing or damaged for:\n${listStubs(unpictured, tables.jobs)}`,
    "All the records and settings now on this device will be erased. This can't be undone.",
  ];
  return {
    title: "Replace everything with this backup?",
    message: paragraphs.filter(Boolean).join("\n\n"),
    action: "Restore backup",
    danger: true,
  };
}

export const lastBackupSentence = (date) =>
  date ? `Last backup: ${formatDate(date)}.` : "No backup has been saved from this device.";
