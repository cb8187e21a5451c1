import { StyleSheet, View } from "react-native";

import { space } from "../../constants/tokens";
import { useFailedReads } from "../../store/queries/useQuery";
import Notice from "./Notice";

/** Offers a read that failed again, and leaves the rest of the screen as it is. */
export default function FailedRead() {
  const { error, retry } = useFailedReads();
  if (!error) return null;
  return (
    <View role="alert" style={styles.notice}>
      <Notice tone="danger" action={{ title: "Try again", onPress: retry }}>
        {"Some records couldn't be read. Nothing saved or typed here is lost."}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.edge, paddingVertical: space.sm },
});
