import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import HomeScreen from "../screens/HomeScreen";
import JobsScreen from "../screens/JobsScreen";
import ShiftsScreen from "../screens/ShiftsScreen";
import { appState } from "../store/appStore";
import TabBar from "./TabBar";

const Tabs = createBottomTabNavigator();

export default function MainTabs() {
  return (
    <Tabs.Navigator
      initialRouteName={appState().jobs.length > 0 ? "Home" : "Jobs"}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Jobs" component={JobsScreen} />
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Shifts" component={ShiftsScreen} />
    </Tabs.Navigator>
  );
}
