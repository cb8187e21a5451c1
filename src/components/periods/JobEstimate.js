import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { View } from "react-native";

import { corner, space } from "../../constants/tokens";
import { prefetchHomePeriod } from "../../store/queries/homeFigures";
import { useFailedReads } from "../../store/queries/useQuery";
import { formatMoney } from "../../utils/money";
import {
  CLOCK_IN_ENDED_PERIOD,
  datesText,
  hoursText,
  paydayAmount,
  paydayTitle,
  splitText,
} from "../../words/homeWords";
import { afterFrame } from "../ui/afterFrame";
import HeroPanel from "../ui/HeroPanel";
import Icon from "../ui/Icon";
import Inline from "../ui/Inline";
import Skeleton from "../ui/Skeleton";
import Stack from "../ui/Stack";
import Tappable from "../ui/Tappable";
import { themedStyles } from "../ui/themedStyles";
import Txt from "../ui/Txt";
import HeroFact from "./HeroFact";
import NoOvertimeNotice from "./NoOvertimeNotice";
import OvertimeCountdown from "./OvertimeCountdown";
import { useHomeFigures } from "./useHomeFigures";

const LONGEST_HERO_AMOUNT = 10;

/** Home's lead: the gross and the next payday of the job in use. `children` wait for its card, so as not to move under a thumb. */
export default function JobEstimate({ job, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const figures = useHomeFigures(job);
  const { error } = useFailedReads();
  // The card's own period is the likeliest next tap.
  useEffect(() => {
    if (figures) return afterFrame(() => prefetchHomePeriod(job));
  }, [figures, job]);
  const open = ({ start }) => navigation.navigate("PeriodDetail", { jobId: job.id, date: start });

  function card({ ledger, statement, payday, today }) {
    const gross = formatMoney(statement.grossEstimate, job.currency);
    const split = splitText(statement, today);
    return (
      <HeroPanel testID={`estimate of ${job.name}`}>
        <Tappable style={styles.period} onPress={() => open(statement)}>
          <Inline gap={space.md}>
            <View style={[styles.jobColor, { backgroundColor: job.color }]} />
            <Stack grow gap={0}>
              <Txt variant="heading" color="onDark">
                {job.name}
              </Txt>
              <Txt variant="small" color="onDarkSoft">
                {datesText(statement, today)}
              </Txt>
            </Stack>
            <Icon name="chevron-forward" color="onDarkSoft" />
          </Inline>
          <View>
            <Txt variant="label" color="onDarkSoft">
              Estimated gross
            </Txt>
            <Txt
              testID="gross"
              variant={gross.length > LONGEST_HERO_AMOUNT ? "figure" : "hero"}
              color="onDark"
              figures
              maxFontSizeMultiplier={1.1}
            >
              {gross}
            </Txt>
            {split && (
              <Txt variant="strong" color="onDark" figures>
                {split.replace(/ (?=earned|planned)/g, "\u00a0")}
              </Txt>
            )}
          </View>
          <Stack gap={space.xs}>
            {statement.end < today && <HeroFact icon="moon-outline">{CLOCK_IN_ENDED_PERIOD}</HeroFact>}
            <HeroFact icon="time-outline">{hoursText(statement, today)}</HeroFact>
            <OvertimeCountdown ledger={ledger} statement={statement} />
          </Stack>
        </Tappable>
        {payday && (
          <Tappable testID="payday" style={styles.payday} onPress={() => open(payday.statements[0])}>
            <Icon name="cash-outline" color="onDark" />
            <Stack grow gap={0}>
              <Txt variant="strong" color="onDark">
                {paydayTitle(payday, today)}
              </Txt>
              <Txt variant="small" color="onDarkSoft" figures>
                {paydayAmount(payday, today)}
              </Txt>
            </Stack>
          </Tappable>
        )}
      </HeroPanel>
    );
  }

  return (
    <>
      {figures ? card(figures) : <Skeleton hero rows={0} />}
      {(figures || error) && children}
      {figures && <NoOvertimeNotice statement={figures.statement} />}
    </>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  period: { gap: space.sm },
  jobColor: {
    width: 18,
    height: 18,
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: palette.onDark,
  },
  payday: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corner.md,
    backgroundColor: palette.glass,
  },
}));
