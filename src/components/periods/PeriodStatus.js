import Pill from "../ui/Pill";

const LOOKS = {
  open: { label: "Open", icon: "play-circle", tone: "success" },
  ended: { label: "Ended", icon: "flag", tone: "warning" },
  stubbed: { label: "Stubbed", icon: "document-text", tone: "info" },
  closed: { label: "Closed", icon: "lock-closed", tone: "neutral" },
};

export default function PeriodStatus({ status }) {
  return <Pill {...LOOKS[status]} />;
}
