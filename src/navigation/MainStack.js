import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";

import { useTheme } from "../components/ui/themedStyles";
import { APP_NAME } from "../constants/disclaimer";
import MainTabs from "./MainTabs";

// On by default on a phone. In the browser it hides the tabs behind, so the Tab key cannot reach them.
if (Platform.OS === "web") enableScreens();

const Stack = createStackNavigator();

const navigationTheme = ({ scheme, palette }) => ({
  ...DefaultTheme,
  dark: scheme === "dark",
  colors: { ...DefaultTheme.colors, background: palette.page },
});

// Without `flex`, a screen in the browser grows with its content and never scrolls.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

// Where a picture is dragged, a drag from the edge must not leave the screen.
const NO_SWIPE_BACK = { gestureEnabled: false };

// `getComponent` leaves each screen's code unread until it is first opened.
export default function MainStack() {
  const theme = useTheme();
  return (
    <NavigationContainer theme={navigationTheme(theme)} documentTitle={{ formatter: () => APP_NAME }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="JobEditor" getComponent={() => require("../screens/JobEditorScreen").default} />
        <Stack.Screen
          name="RuleChooser"
          getComponent={() => require("../screens/RuleChooserScreen").default}
        />
        <Stack.Screen name="RuleEditor" getComponent={() => require("../screens/RuleEditorScreen").default} />
        <Stack.Screen
          name="ShiftEditor"
          getComponent={() => require("../screens/ShiftEditorScreen").default}
        />
        <Stack.Screen name="Rota" getComponent={() => require("../screens/RotaScreen").default} />
        <Stack.Screen
          name="BonusEditor"
          getComponent={() => require("../screens/BonusEditorScreen").default}
        />
        <Stack.Screen
          name="PeriodDetail"
          getComponent={() => require("../screens/PeriodDetailScreen").default}
        />
        <Stack.Screen
          name="StubCapture"
          getComponent={() => require("../screens/StubCaptureScreen").default}
          options={NO_SWIPE_BACK}
        />
        <Stack.Screen
          name="StubReview"
          getComponent={() => require("../screens/StubReviewScreen").default}
          options={NO_SWIPE_BACK}
        />
        <Stack.Screen name="Comparison" getComponent={() => require("../screens/ComparisonScreen").default} />
        <Stack.Screen
          name="PayrollQuery"
          getComponent={() => require("../screens/PayrollQueryScreen").default}
        />
        <Stack.Screen name="BackPay" getComponent={() => require("../screens/BackPayScreen").default} />
        <Stack.Screen name="OpenStubs" getComponent={() => require("../screens/OpenStubsScreen").default} />
        <Stack.Screen name="Import" getComponent={() => require("../screens/ImportScreen").default} />
        <Stack.Screen name="Export" getComponent={() => require("../screens/ExportScreen").default} />
        <Stack.Screen
          name="PastPeriods"
          getComponent={() => require("../screens/PastPeriodsScreen").default}
        />
        <Stack.Screen name="Settings" getComponent={() => require("../screens/AppSettingsScreen").default} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
