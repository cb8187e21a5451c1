import { timeBeforeOvertime } from "../../pay";
import { countedShifts } from "../../pay/clockRun";
import { withoutPlans } from "../../pay/planned";
import { useAppStore } from "../../store/appStore";
import { countdownText } from "../../words/homeWords";
import HeroFact from "./HeroFact";

/** The time left before overtime, on what has been worked and what is on the clock. */
export default function OvertimeCountdown({ ledger, statement }) {
  const now = useAppStore((state) => state.now);
  const { job, rules, settings } = statement;
  const shifts = countedShifts(withoutPlans(ledger));
  const spans = timeBeforeOvertime(
    { job, rules, settings, shifts, period: statement },
    ledger.clock ? ledger.now : now,
  );
  // A shorter span's figure means nothing once a longer span would run out first.
  return spans
    .filter(({ seconds }, index) => spans.slice(index + 1).every((longer) => seconds < longer.seconds))
    .map((span) => (
      <HeroFact key={span.span} icon="flash-outline">
        {countdownText(span)}
      </HeroFact>
    ));
}
