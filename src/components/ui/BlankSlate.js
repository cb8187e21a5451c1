import { View } from "react-native";

import { corner, space } from "../../constants/tokens";
import ActionButton from "./ActionButton";
import Icon from "./Icon";
import Panel from "./Panel";
import { themedStyles } from "./themedStyles";
import Txt from "./Txt";

/** An empty or failed state, and the one thing to do next. `action` is an ActionButton's props. */
export default function BlankSlate({ icon, title, message, action }) {
  const styles = useStyles();
  return (
    <Panel style={styles.slate}>
      <View style={styles.circle}>
        <Icon name={icon} size={44} color="blue" />
      </View>
      <Txt variant="title" role="heading" aria-level={2} center>
        {title}
      </Txt>
      <Txt color="textSoft" center>
        {message}
      </Txt>
      {action ? <ActionButton {...action} /> : null}
    </Panel>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  slate: { paddingVertical: space.xxl, paddingHorizontal: space.xl },
  circle: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    width: 92,
    height: 92,
    borderRadius: corner.round,
    backgroundColor: palette.tint,
  },
}));
