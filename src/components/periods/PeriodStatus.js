import { PERIOD_STATUS_NAMES } from "../../words/periodSummary";
import Pill from "../ui/Pill";

const LOOKS = {
  open: { icon: "play-circle", tone: "success" },
  ended: { icon: "flag", tone: "warning" },
  stubbed: { icon: "document-text", tone: "info" },
  closed: { icon: "lock-closed", tone: "neutral" },
};

export default function PeriodStatus({ status }) {
  return <Pill label={PERIOD_STATUS_NAMES[status]} {...LOOKS[status]} />;
}
