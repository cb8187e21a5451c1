import { StyleSheet, View } from "react-native";

import { palette, space } from "../../constants/tokens";
import BlankSlate from "./BlankSlate";

/** Fills the screen when the app cannot go on, with one way forward. */
export default function FailureNotice({ title, message, action }) {
  return (
    <View style={styles.screen}>
      <BlankSlate icon="alert-circle-outline" title={title} message={message} action={action} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: "center", padding: space.edge, backgroundColor: palette.page },
});
