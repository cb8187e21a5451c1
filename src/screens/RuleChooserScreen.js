import { useDeferredValue, useState } from "react";
import { Keyboard } from "react-native";

import TextField from "../components/forms/TextField";
import RuleChooser from "../components/rules/RuleChooser";
import Page from "../components/ui/Page";
import { useTerms } from "../store/queries/useTerms";

function Chooser({ navigation, jobId, period, firstSearch }) {
  const { job } = useTerms(jobId);
  const [search, setSearch] = useState(firstSearch);
  const choose = (choice) => {
    Keyboard.dismiss();
    navigation.navigate("RuleEditor", { jobId, period, choice });
  };
  return (
    <Page tag={job?.name || "New job"} title="Add a rule">
      <TextField
        label="Search"
        placeholder="On call, missed lunch, mileage…"
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        clearButtonMode="while-editing"
        maxLength={60}
        value={search}
        onChange={setSearch}
      />
      <RuleChooser search={useDeferredValue(search)} onChoose={choose} />
    </Page>
  );
}

/** `period` is the first day of the period that it was opened from. It starts afresh for each rule `added`. */
export default function RuleChooserScreen({ navigation, route }) {
  const { jobId, period, search = "", added } = route.params;
  return (
    <Chooser
      key={added}
      navigation={navigation}
      jobId={jobId}
      period={period}
      firstSearch={added ? "" : search}
    />
  );
}
