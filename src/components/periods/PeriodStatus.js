import { tones } from "../../constants/tokens";
import Pill from "../ui/Pill";

const LOOKS = {
  open: { label: "Open", icon: "play-circle", tone: tones.success },
  ended: { label: "Ended", icon: "flag", tone: tones.warning },
  stubbed: { label: "Stubbed", icon: "document-text", tone: tones.info },
  closed: { label: "Closed", icon: "lock-closed", tone: tones.neutral },
};

export default function PeriodStatus({ status }) {
  return <Pill {...LOOKS[status]} />;
}
