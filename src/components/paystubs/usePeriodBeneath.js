import { CommonActions, StackActions, useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";

/** The pay period screen that Back leads to, past the screen that adds a stub, if there is one. */
function periodBeneath(navigation, key) {
  const { routes } = navigation.getState();
  const beneath = routes.slice(
    0,
    routes.findIndex((route) => route.key === key),
  );
  const nearest = beneath.filter(({ name }) => name !== "StubCapture").at(-1);
  return nearest?.name === "PeriodDetail" ? nearest : null;
}

/**
 * A stub can land in another period than the one it was added from. This turns the screen beneath to
 * the period of `date`, and returns the way to open that period.
 */
export function usePeriodBeneath(jobId, date) {
  const navigation = useNavigation();
  const { key } = useRoute();
  useEffect(() => {
    const source = periodBeneath(navigation, key)?.key;
    if (source) navigation.dispatch({ ...CommonActions.setParams({ jobId, date }), source });
  }, [navigation, key, jobId, date]);

  const go = (action) => navigation.dispatch(action("PeriodDetail", { jobId, date }));
  return () => go(periodBeneath(navigation, key) ? StackActions.popTo : StackActions.replace);
}
