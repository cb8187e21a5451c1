import { paydaysOf } from "../../pay/payday";
import { entriesOf, isPlanned } from "../../pay/planned";

const KEYS = {
  planned: { label: "Planned", color: "textSoft", shape: "ring" },
  leave: { label: "Paid leave", color: "leave", shape: "square" },
  standby: { label: "On call", color: "differential", icon: "call" },
  bonus: { label: "Bonus", color: "bonus", icon: "gift" },
  period: { label: "Pay period starts", color: "outline", shape: "edge" },
  payday: { label: "Payday", color: "success", icon: "wallet" },
};

const jobMarker = (job) => ({ label: job.name, color: job.color, shape: "dot" });

/**
 * The markers of each date in `month`, and a legend of just those that it has. `ledgers` are
 * `{ job, statements }`. With several jobs, each marker's label names its job.
 */
export function calendarMarks(ledgers, month) {
  const marks = {};
  const used = new Set();
  for (const { job, statements } of ledgers) {
    const add = (date, key, marker) => {
      if (!date.startsWith(month)) return;
      const own = (marks[date] ??= []);
      // A day has one edge, whichever jobs start a period on it.
      const edge = marker.shape === "edge" && own.find(({ shape }) => shape === "edge");
      if (edge) edge.label += ` and ${job.name}`;
      else if (!own.some(({ label }) => label === marker.label)) own.push(marker);
      used.add(key);
    };
    const addKey = (date, key, label = KEYS[key].label) =>
      add(date, key, { ...KEYS[key], label: ledgers.length > 1 ? `${label} at ${job.name}` : label });

    for (const statement of statements) {
      addKey(statement.start, "period");
      for (const { date, totals } of entriesOf(statement)) {
        const shift = totals?.shift;
        if (!shift) addKey(date, "bonus");
        else if (shift.kind !== "work")
          addKey(date, shift.kind, `${KEYS[shift.kind].label}${isPlanned(shift) ? ", planned" : ""}`);
        else if (!isPlanned(shift)) add(date, job.id, jobMarker(job));
        else add(date, "planned", { label: `Planned at ${job.name}`, color: job.color, shape: "ring" });
        if (shift?.kind === "work" && date.startsWith(month)) used.add(job.id);
      }
    }
    for (const { date } of paydaysOf(job, statements)) addKey(date, "payday");
  }
  const legend = [
    ...ledgers.filter(({ job }) => used.has(job.id)).map(({ job }) => jobMarker(job)),
    ...Object.keys(KEYS)
      .filter((key) => used.has(key))
      .map((key) => KEYS[key]),
  ];
  return { marks, legend };
}
