import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { space } from "../../constants/tokens";
import { loadOpenItems } from "../../store/queries/differences";
import { useQuery } from "../../store/queries/useQuery";
import { describeOpenItems } from "../../words/comparisonWords";
import Icon from "../ui/Icon";
import Tappable from "../ui/Tappable";
import Txt from "../ui/Txt";

/** One quiet line for what is still open, or nothing. */
export default function OpenDifferences() {
  const navigation = useNavigation();
  const { data } = useQuery(loadOpenItems);
  const text = data && describeOpenItems(data);
  if (!text) return null;

  const [only] = data.open.length === 1 && data.unlinked.length === 0 ? data.open : [];
  const open = () =>
    only
      ? navigation.navigate("Comparison", { jobId: only.jobId, date: only.start })
      : navigation.navigate("OpenStubs");
  return (
    <Tappable label={text} onPress={open} style={styles.line}>
      <Icon name="document-text-outline" size={18} />
      <Txt variant="small" style={styles.words}>
        {text}
      </Txt>
      <Icon name="chevron-forward" size={16} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingHorizontal: space.xs },
  words: { flex: 1 },
});
