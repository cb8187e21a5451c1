import { useNavigation } from "@react-navigation/native";

import { describeStub } from "../../words/stubWords";
import ListRow from "../ui/ListRow";

/** Opens the stub for editing. `date` is the first of its period, if it is linked. */
export default function StubRow({ stub, currency, date }) {
  const navigation = useNavigation();
  const { title, figures } = describeStub(stub, currency);
  return (
    <ListRow
      divided
      icon="document-text-outline"
      label={`Edit paystub: ${title}, ${figures}`}
      title={title}
      detail={figures}
      onPress={() => navigation.navigate("StubReview", { jobId: stub.jobId, date, stub })}
    />
  );
}
