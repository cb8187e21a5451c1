import { corner } from "../../constants/tokens";
import Icon from "./Icon";
import Tappable from "./Tappable";
import { themedStyles } from "./themedStyles";

export default function IconButton({ icon, label, filled = false, ...props }) {
  const styles = useStyles();
  return (
    <Tappable label={label} {...props} style={[styles.button, filled && styles.filled]}>
      <Icon name={icon} size={22} color={filled ? "onDark" : "text"} />
    </Tappable>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
  filled: { backgroundColor: palette.blueFill, borderColor: palette.blueFill },
}));
