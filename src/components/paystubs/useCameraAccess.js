import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { readCameraAccess, requestCameraAccess } from "../../device/cameraAccess";

/** `request()` resolves to whether the camera may be used. */
export function useCameraAccess() {
  const [access, setAccess] = useState("undetermined");

  // Read again on coming back to the front, since the user may have been to the system settings.
  useEffect(() => {
    const refresh = () => readCameraAccess().then(setAccess);
    refresh();
    const listener = AppState.addEventListener("change", (state) => state === "active" && refresh());
    return () => listener.remove();
  }, []);

  const request = async () => {
    const answer = await requestCameraAccess();
    setAccess(answer);
    return answer === "granted";
  };
  return { isDenied: access === "denied", request };
}
