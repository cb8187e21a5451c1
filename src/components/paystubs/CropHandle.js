import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { TOUCH_TARGET, corner } from "../../constants/tokens";
import { themedStyles } from "../ui/themedStyles";

const STEP = 0.05;
const ADJUSTMENTS = [
  { name: "increment", label: "Crop more" },
  { name: "decrement", label: "Crop less" },
];

/** The corner where the edges `across` and `down` meet. `size` is the picture's, in points. */
export default function CropHandle({ across, down, area, size, onMove }) {
  const styles = useStyles();
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) =>
      onMove({ [across]: changeX / size.width, [down]: changeY / size.height }),
    );
  const adjust = ({ nativeEvent }) => {
    const step = nativeEvent.actionName === "increment" ? STEP : -STEP;
    onMove({ [across]: across === "left" ? step : -step, [down]: down === "top" ? step : -step });
  };
  const trimmed = down === "top" ? area.top : 1 - area.bottom;

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        // iOS gives the adjustable trait for this spelling only, and not for role="slider".
        accessibilityRole="adjustable"
        aria-label={`Crop the ${down} ${across} corner`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(trimmed * 100)}
        accessibilityActions={ADJUSTMENTS}
        onAccessibilityAction={adjust}
        style={[styles.target, { left: area[across] * size.width, top: area[down] * size.height }]}
      >
        <View style={styles.knob} />
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  target: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
  },
  knob: {
    width: 24,
    height: 24,
    borderRadius: corner.round,
    borderWidth: 3,
    borderColor: palette.onDark,
    backgroundColor: palette.green,
  },
}));
