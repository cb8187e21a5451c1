import { useState } from "react";
import { Image, View, useWindowDimensions } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useKeyboardState } from "react-native-keyboard-controller";

import { space } from "../../constants/tokens";
import IconButton from "../ui/IconButton";
import Notice from "../ui/Notice";
import Stack from "../ui/Stack";
import { themedStyles } from "../ui/themedStyles";
import { useStubPicture } from "./useStubPicture";
import { FITTED, MOST_ZOOM, moveView } from "./zoomView";

const ZOOM_STEP = 1.6;
const SHARE_OF_SCREEN = { idle: 0.3, typing: 0.14 };

/** The stub's image, to drag, pinch or zoom by buttons. It makes room for the keyboard. */
export default function StubPicture({ scanUri, imageName }) {
  const styles = useStyles();
  const { uri, aspect, isMissing } = useStubPicture(scanUri, imageName);
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const height = useWindowDimensions().height * SHARE_OF_SCREEN[isTyping ? "typing" : "idle"];
  const [width, setWidth] = useState(0);
  const [view, setView] = useState(FITTED);
  if (isMissing) return <Notice tone="warning">The image of this paystub is missing.</Notice>;

  const moved = (from, change) => (uri ? moveView(from, change, { width, height }, aspect) : from);
  const move = (change) => setView((current) => moved(current, change));
  const gestures = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) => move({ dx: changeX, dy: changeY })),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => move({ scale: scaleChange })),
  );
  const { zoom, x, y } = moved(view, {});

  return (
    <View style={styles.viewer}>
      <GestureDetector gesture={gestures}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={[styles.frame, { height }]}
        >
          {uri && (
            <Image
              accessible
              aria-label="Your paystub"
              testID="stub picture"
              source={{ uri }}
              resizeMethod="none"
              style={[
                styles.image,
                { left: x, top: y, width: width * zoom, height: (width * zoom) / aspect },
              ]}
            />
          )}
        </View>
      </GestureDetector>
      {!isTyping && (
        <Stack style={styles.zoomButtons}>
          <IconButton
            icon="remove"
            label="Zoom out"
            disabled={zoom === 1}
            onPress={() => move({ scale: 1 / ZOOM_STEP })}
          />
          <IconButton
            icon="add"
            label="Zoom in"
            disabled={zoom === MOST_ZOOM}
            onPress={() => move({ scale: ZOOM_STEP })}
          />
        </Stack>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  viewer: {
    flexDirection: "row",
    borderBottomWidth: 1,
    borderBottomColor: palette.outline,
    backgroundColor: palette.border,
  },
  frame: { flex: 1, overflow: "hidden" },
  image: { position: "absolute", pointerEvents: "none" },
  zoomButtons: { flexDirection: "column-reverse", justifyContent: "center", padding: space.xs },
}));
