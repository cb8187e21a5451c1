import { CameraView } from "expo-camera";
import { useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { StubRefusal, refuseAs } from "../../device/stubReader/refusals";
import ActionButton from "../ui/ActionButton";
import { useAction } from "../ui/useAction";
import CaptureStage from "./CaptureStage";

export default function StubCamera({ scan }) {
  const camera = useRef(null);
  const [isReady, setReady] = useState(false);
  const run = useAction();
  const shoot = async () => {
    const { uri } = await camera.current.takePictureAsync({ quality: 0.9 }).catch(refuseAs("noPhoto"));
    return { uri, kind: "image" };
  };
  return (
    <CaptureStage
      instruction="Lay the stub flat in good light, and fill the frame with it."
      buttons={
        <>
          <ActionButton
            title="Take photo"
            icon="camera"
            disabled={!isReady}
            onPress={() => run(() => scan.begin(shoot))}
          />
          <ActionButton title="Cancel" variant="outline" compact onPress={scan.cancel} />
        </>
      }
    >
      <CameraView
        ref={camera}
        facing="back"
        style={styles.preview}
        onCameraReady={() => setReady(true)}
        onMountError={() => scan.fail(new StubRefusal("noCamera"))}
      />
    </CaptureStage>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
});
