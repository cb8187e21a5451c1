import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";

import { useTheme } from "../components/ui/themedStyles";
import { APP_NAME } from "../constants/disclaimer";
import AppSettingsScreen from "../screens/AppSettingsScreen";
import BackPayScreen from "../screens/BackPayScreen";
import BonusEditorScreen from "../screens/BonusEditorScreen";
import ComparisonScreen from "../screens/ComparisonScreen";
import ExportScreen from "../screens/ExportScreen";
import ImportScreen from "../screens/ImportScreen";
import JobEditorScreen from "../screens/JobEditorScreen";
import OpenStubsScreen from "../screens/OpenStubsScreen";
import PastPeriodsScreen from "../screens/PastPeriodsScreen";
import PayrollQueryScreen from "../screens/PayrollQueryScreen";
import PeriodDetailScreen from "../screens/PeriodDetailScreen";
import RotaScreen from "../screens/RotaScreen";
import RuleChooserScreen from "../screens/RuleChooserScreen";
import RuleEditorScreen from "../screens/RuleEditorScreen";
import ShiftEditorScreen from "../screens/ShiftEditorScreen";
import StubCaptureScreen from "../screens/StubCaptureScreen";
import StubReviewScreen from "../screens/StubReviewScreen";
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
        <Stack.Screen name="JobEditor" getComponent={() => JobEditorScreen} />
        <Stack.Screen name="RuleChooser" getComponent={() => RuleChooserScreen} />
        <Stack.Screen name="RuleEditor" getComponent={() => RuleEditorScreen} />
        <Stack.Screen name="ShiftEditor" getComponent={() => ShiftEditorScreen} />
        <Stack.Screen name="Rota" getComponent={() => RotaScreen} />
        <Stack.Screen name="BonusEditor" getComponent={() => BonusEditorScreen} />
        <Stack.Screen name="PeriodDetail" getComponent={() => PeriodDetailScreen} />
        <Stack.Screen name="StubCapture" getComponent={() => StubCaptureScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen name="StubReview" getComponent={() => StubReviewScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen name="Comparison" getComponent={() => ComparisonScreen} />
        <Stack.Screen name="PayrollQuery" getComponent={() => PayrollQueryScreen} />
        <Stack.Screen name="BackPay" getComponent={() => BackPayScreen} />
        <Stack.Screen name="OpenStubs" getComponent={() => OpenStubsScreen} />
        <Stack.Screen name="Import" getComponent={() => ImportScreen} />
        <Stack.Screen name="Export" getComponent={() => ExportScreen} />
        <Stack.Screen name="PastPeriods" getComponent={() => PastPeriodsScreen} />
        <Stack.Screen name="Settings" getComponent={() => AppSettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
