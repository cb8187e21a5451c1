import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { corner, space } from "../../constants/tokens";
import { timeBeforeOvertime } from "../../pay";
import { statementsOf } from "../../pay/statements";
import { paidSeconds } from "../../pay/totals";
import { useAppStore, useToday } from "../../store/appStore";
import { loadLedger } from "../../store/queries/ledgers";
import { useQuery } from "../../store/queries/useQuery";
import { daysBetween } from "../../utils/calendar";
import { formatRange } from "../../utils/dates";
import { formatHours } from "../../utils/hours";
import { plural } from "../../utils/numbers";
import HeroPanel from "../ui/HeroPanel";
import Icon from "../ui/Icon";
import Inline from "../ui/Inline";
import Stack from "../ui/Stack";
import Tappable from "../ui/Tappable";
import Txt from "../ui/Txt";
import GrossSplit from "./GrossSplit";
import NoOvertimeNotice from "./NoOvertimeNotice";
import PlannedSplit from "./PlannedSplit";
import { themedStyles } from "../ui/theme";

const SPAN_WORDS = { day: "today", week: "this week", period: "this period" };

function overtimeFacts(ledger, period, now) {
  const spans = timeBeforeOvertime({ ...ledger, period }, now);
  // A shorter span's figure means nothing once a longer span would run out first.
  return spans
    .filter(({ seconds }, index) => spans.slice(index + 1).every((longer) => seconds < longer.seconds))
    .map(({ span, seconds }) =>
      seconds > 0
        ? `${formatHours(seconds)} before overtime ${SPAN_WORDS[span]}`
        : `More hours ${SPAN_WORDS[span]} are overtime`,
    );
}

/** Home's card for a job's current period. */
export default function JobEstimate({ job }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday(job.timezone);
  const now = useAppStore((state) => state.now);
  const { data: ledger, isStale } = useQuery(loadLedger, job.id, today, today);
  if (!ledger || isStale) return null;

  const [statement] = statementsOf(ledger);
  const daysLeft = daysBetween(today, statement.end);
  const facts = [
    [
      "calendar-outline",
      `${formatHours(paidSeconds(statement))} · ${daysLeft ? `${plural(daysLeft, "day")} left` : "last day"}`,
    ],
    ...overtimeFacts(ledger, statement, now).map((words) => ["flash-outline", words]),
  ];

  return (
    <Stack testID={`estimate of ${job.name}`}>
      <Tappable onPress={() => navigation.navigate("PeriodDetail", { jobId: job.id, date: today })}>
        <HeroPanel>
          <Inline gap={space.md}>
            <View style={[styles.jobColor, { backgroundColor: job.color }]} />
            <Stack grow gap={0}>
              <Txt variant="heading" color="onDark">
                {job.name}
              </Txt>
              <Txt variant="small" color="onDarkSoft">
                {formatRange(statement)}
              </Txt>
            </Stack>
            <Icon name="chevron-forward" color="onDarkSoft" />
          </Inline>
          <GrossSplit totals={statement} currency={job.currency} />
          <PlannedSplit statement={statement} today={today} />
          <Stack gap={space.xs}>
            {facts.map(([icon, words]) => (
              <Inline key={words}>
                <Icon name={icon} size={15} color="onDarkSoft" />
                <Txt variant="small" color="onDark" style={styles.fact}>
                  {words}
                </Txt>
              </Inline>
            ))}
          </Stack>
        </HeroPanel>
      </Tappable>
      <NoOvertimeNotice statement={statement} />
    </Stack>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  jobColor: {
    width: 18,
    height: 18,
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: palette.onDark,
  },
  fact: { flex: 1 },
}));
