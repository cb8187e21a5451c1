import { View } from "react-native";

import { space } from "../../constants/tokens";
import BlankSlate from "./BlankSlate";
import { themedStyles } from "./themedStyles";

/** Fills the screen when the app cannot go on, with one way forward. */
export default function FailureNotice({ title, message, action }) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <BlankSlate icon="alert-circle-outline" title={title} message={message} action={action} />
    </View>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  screen: { flex: 1, justifyContent: "center", padding: space.edge, backgroundColor: palette.page },
}));
