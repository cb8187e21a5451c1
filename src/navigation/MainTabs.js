import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useState } from "react";

import HomeScreen from "../screens/HomeScreen";
import JobsScreen from "../screens/JobsScreen";
import ShiftsScreen from "../screens/ShiftsScreen";
import { appState } from "../store/appStore";
import LookAhead from "./LookAhead";
import TabBar from "./TabBar";

const Tabs = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = (props) => (
  <>
    <TabBar {...props} />
    <LookAhead tabs={props.navigation} />
  </>
);

export default function MainTabs() {
  const [firstTab] = useState(() => (appState().jobs.length > 0 ? "Home" : "Jobs"));
  return (
    <Tabs.Navigator
      initialRouteName={firstTab}
      backBehavior="initialRoute"
      screenOptions={SCREEN_OPTIONS}
      tabBar={renderTabBar}
    >
      <Tabs.Screen name="Jobs" getComponent={() => JobsScreen} />
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Shifts" getComponent={() => ShiftsScreen} />
    </Tabs.Navigator>
  );
}
