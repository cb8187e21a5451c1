import { useNavigation } from "@react-navigation/native";

import { rateOn } from "../../pay/engine/terms";
import { useToday } from "../../store/appStore";
import { formatRate } from "../../utils/money";
import { FREQUENCY_NAMES } from "../../words/jobWords";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";

export default function JobRow({ job }) {
  const navigation = useNavigation();
  const today = useToday(job.timezone);
  return (
    <Panel tight>
      <ListRow
        icon="briefcase"
        tone={job.color}
        title={job.name}
        detail={FREQUENCY_NAMES[job.payFrequency]}
        value={formatRate(rateOn(job, today), job.currency)}
        onPress={() => navigation.navigate("JobEditor", { jobId: job.id })}
      />
    </Panel>
  );
}
