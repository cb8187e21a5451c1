import { useNavigation } from "@react-navigation/native";

import { likeliestShortfall, spareOf } from "../../paystub/check/backPay";
import { loadRepayable } from "../../store/queries/differences";
import { useQuery } from "../../store/queries/useQuery";
import { describeSpare } from "../../words/stubWords";
import Notice from "../ui/Notice";

/** Points out that what a stub is over by may repay an earlier period. */
export default function BackPayOffer({ statement, comparison }) {
  const navigation = useNavigation();
  const { job, start } = statement;
  const { data } = useQuery(loadRepayable, job.id, start);
  const spareMinor = spareOf(statement, comparison)?.spareMinor;
  const shortfall = data && spareMinor > 0 && likeliestShortfall(data.shortfalls, spareMinor);
  if (!shortfall) return null;
  const onPress = () => navigation.navigate("BackPay", { jobId: job.id, date: start });
  return (
    <Notice action={{ title: "Enter it as back pay", onPress }}>
      {describeSpare(spareMinor, shortfall)}
    </Notice>
  );
}
