import { space } from "../../constants/tokens";
import { isPlanned } from "../../pay/statements";
import { useAppStore } from "../../store/appStore";
import { formatHours } from "../../utils/hours";
import { GROUP_BY_KEY } from "../periods/groupLooks";
import Inline from "../ui/Inline";
import Pill from "../ui/Pill";

export default function ShiftMarks({ totals }) {
  const planned = useAppStore(({ now }) => isPlanned(totals.shift, now));
  if (!planned && totals.otSeconds === 0) return null;
  const { icon, tone } = GROUP_BY_KEY.overtime;
  return (
    <Inline wrap gap={space.xs}>
      {planned && <Pill label="Planned" icon="calendar-outline" tone="info" />}
      {totals.otSeconds > 0 && (
        <Pill label={`${formatHours(totals.otSeconds)} overtime`} icon={icon} tone={tone} />
      )}
    </Inline>
  );
}
