import { useState } from "react";
import { Image, View } from "react-native";

import { TOUCH_TARGET, space } from "../../constants/tokens";
import ActionButton from "../ui/ActionButton";
import Columns from "../ui/Columns";
import { themedStyles } from "../ui/themedStyles";
import CaptureStage from "./CaptureStage";
import { WHOLE_PICTURE, moveEdges, toCrop } from "./cropArea";
import CropHandle from "./CropHandle";

const CORNERS = ["top", "bottom"].flatMap((down) => ["left", "right"].map((across) => ({ down, across })));

const percent = (share) => `${share * 100}%`;

/** The four strips of the picture that lie outside the area. */
function shadesAround({ left, top, right, bottom }) {
  const beside = { top: percent(top), bottom: percent(1 - bottom) };
  return [
    { left: 0, right: 0, top: 0, height: percent(top) },
    { left: 0, right: 0, bottom: 0, height: percent(1 - bottom) },
    { ...beside, left: 0, width: percent(left) },
    { ...beside, right: 0, width: percent(1 - right) },
  ];
}

export default function StubCropper({ scan }) {
  const styles = useStyles();
  const [area, setArea] = useState(WHOLE_PICTURE);
  const [room, setRoom] = useState(null);
  const width = room && Math.min(room.width - TOUCH_TARGET, (room.height - TOUCH_TARGET) * scan.aspect);
  const size = { width, height: width / scan.aspect };
  const move = (changes) => setArea((current) => moveEdges(current, changes));

  return (
    <CaptureStage
      instruction="Drag the corners to fit the stub. Keep its dates, hours and gross pay inside."
      buttons={
        <>
          <ActionButton title="Read paystub" icon="checkmark" onPress={() => scan.readArea(toCrop(area))} />
          <Columns minWidth={100}>
            <ActionButton title="Cancel" variant="outline" compact onPress={scan.cancel} />
            <ActionButton title="Skip crop" variant="outline" compact onPress={() => scan.readArea()} />
          </Columns>
        </>
      }
    >
      <View
        testID="crop room"
        style={styles.room}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      >
        {width > 0 && (
          <View style={styles.frame}>
            <View style={size}>
              <Image
                accessible
                aria-label="The picture to crop"
                source={{ uri: scan.file.uri }}
                style={[styles.picture, size]}
              />
              {shadesAround(area).map((strip, index) => (
                <View key={index} style={[styles.shade, strip]} />
              ))}
            </View>
            {CORNERS.map((edges, index) => (
              <CropHandle key={index} {...edges} area={area} size={size} onMove={move} />
            ))}
          </View>
        )}
      </View>
    </CaptureStage>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  // The margin keeps the handles clear of the system's own edge swipes.
  room: { flex: 1, alignItems: "center", justifyContent: "center", marginHorizontal: space.lg },
  // Android ignores touches outside a parent, so the frame includes the handles' overhang.
  frame: { padding: TOUCH_TARGET / 2 },
  // A picture may be transparent.
  picture: { backgroundColor: palette.onDark },
  shade: { position: "absolute", backgroundColor: palette.scrim },
}));
