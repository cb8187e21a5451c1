import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import Ionicons from "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";

import FailureNotice from "./src/components/ui/FailureNotice";
import { ICON_FONT } from "./src/constants/tokens";
import AppFrame from "./src/navigation/AppFrame";
import MainStack from "./src/navigation/MainStack";
import ThemeRoot from "./src/navigation/ThemeRoot";
import FirstRunScreen from "./src/screens/FirstRunScreen";
import { useAppStore } from "./src/store/appStore";
import { prefetchHome } from "./src/store/queries/homeFigures";
import { openApp } from "./src/store/session";

const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold, [ICON_FONT]: Ionicons };

SplashScreen.preventAutoHideAsync();

export default function App() {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const failure = useAppStore((state) => state.failure);
  const isOpen = useAppStore((state) => state.settings !== null);
  const hasAccepted = useAppStore((state) => state.flags.disclaimerAcceptedAt !== null);
  const [hasFigures, setHasFigures] = useState(false);
  const isReady = Boolean((hasFonts || fontError) && (hasFigures || failure));

  useEffect(() => {
    // With its figures read, Home is drawn once and whole.
    if (isOpen) prefetchHome().then(() => setHasFigures(true));
    else openApp();
  }, [isOpen]);
  useEffect(() => {
    // While the database opens, there is time to read the code that comes next.
    require("./src/storage/sql/tables");
    setTimeout(() => require("./src/navigation/MainStack"));
  }, []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeRoot>
      {failure ? (
        <FailureNotice {...failure} action={{ title: "Try again", onPress: openApp }} />
      ) : (
        <AppFrame>{hasAccepted ? <MainStack /> : <FirstRunScreen />}</AppFrame>
      )}
    </ThemeRoot>
  );
}
