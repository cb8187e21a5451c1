// Access is "granted", "denied" or "undetermined".

import { Camera } from "expo-camera";
import { Linking } from "react-native";

export async function readCameraAccess() {
  // Some browsers cannot say until they have been asked.
  const answer = await Camera.getCameraPermissionsAsync().catch(() => null);
  return answer?.status ?? "undetermined";
}

export const requestCameraAccess = async () => (await Camera.requestCameraPermissionsAsync()).status;

export async function openCameraSettings() {
  if (Linking.openSettings) return Linking.openSettings();
  throw new Error(
    "A page can't open the browser's settings. Allow the camera from the icon in the address bar.",
  );
}
