import { space } from "../../constants/tokens";
import { isPlanned } from "../../pay/planned";
import { formatExactHours } from "../../utils/hours";
import { GROUP_BY_KEY, TIME_APART_ICONS } from "./groupLooks";
import Inline from "./Inline";
import Pill from "./Pill";

export default function ShiftMarks({ totals: { shift, otSeconds, bankedSeconds, standbySeconds, diffPay } }) {
  const { icon, tone } = GROUP_BY_KEY.overtime;
  const marks = [
    isPlanned(shift) && { label: "Planned", icon: "calendar-outline", tone: "info" },
    shift.status === "open" && { label: "On the clock", icon: "time-outline", tone: "success" },
    otSeconds > 0 && { label: `${formatExactHours(otSeconds)} overtime`, icon, tone },
    bankedSeconds > 0 && {
      label: `${formatExactHours(bankedSeconds)} banked`,
      icon: TIME_APART_ICONS.banked,
      tone: "neutral",
    },
    standbySeconds > 0 &&
      diffPay === 0 && { label: "No on-call pay", icon: "alert-circle-outline", tone: "warning" },
  ].filter(Boolean);
  if (marks.length === 0) return null;
  return (
    <Inline wrap gap={space.xs}>
      {marks.map((mark) => (
        <Pill key={mark.label} {...mark} />
      ))}
    </Inline>
  );
}
