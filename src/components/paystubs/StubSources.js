import { View } from "react-native";

import { openCameraSettings } from "../../device/cameraAccess";
import { pickStubFile, pickStubPhoto } from "../../device/stubPickers";
import ListRow from "../ui/ListRow";
import Notice from "../ui/Notice";
import Panel from "../ui/Panel";
import Txt from "../ui/Txt";
import { useAction } from "../ui/useAction";
import { useCameraAccess } from "./useCameraAccess";

/** The ways to add a stub, under the reason why the last try failed, if it did. */
export default function StubSources({ scan, onEnterByHand }) {
  const camera = useCameraAccess();
  const run = useAction();
  const importWith = (picker) => () => run(() => scan.begin(picker));
  const openCamera = async () => (await camera.request()) && scan.openCamera();
  // Android reports a lapsed "Only this time" as denied, and only asking again renews it.
  const allowCamera = async () => (await camera.request()) || openCameraSettings();
  const wayOut =
    scan.refusal?.code === "unavailable"
      ? { title: "Enter the values instead", onPress: onEnterByHand }
      : { title: "Import a photo instead", onPress: importWith(pickStubPhoto) };

  return (
    <>
      {scan.refusal && (
        <View role="alert">
          <Notice tone="danger" action={wayOut}>
            {scan.refusal.message}
          </Notice>
        </View>
      )}
      {camera.isDenied && (
        <Notice tone="warning" action={{ title: "Open settings", onPress: () => run(allowCamera) }}>
          Scanning is off because the app may not use the camera. You can still import a photo or a file.
        </Notice>
      )}
      <Panel tight>
        <ListRow
          icon="scan-outline"
          title="Scan with the camera"
          detail="For a paper stub"
          disabled={camera.isDenied}
          onPress={() => run(openCamera)}
        />
        <ListRow
          divided
          icon="image-outline"
          title="Import a photo"
          detail="A photo or a screenshot"
          onPress={importWith(pickStubPhoto)}
        />
        <ListRow
          divided
          icon="document-outline"
          title="Import a file"
          detail="A PDF or an image"
          onPress={importWith(pickStubFile)}
        />
        <ListRow
          divided
          icon="create-outline"
          title="Enter by hand"
          detail="No image needed"
          onPress={onEnterByHand}
        />
      </Panel>
      <Txt variant="small" center>
        Your paystub is read on this device, and you check the values before they are saved.
      </Txt>
    </>
  );
}
