import { useDeferredValue, useState } from "react";
import { Keyboard } from "react-native";

import TextField from "../components/forms/TextField";
import RuleChooser from "../components/rules/RuleChooser";
import Notice from "../components/ui/Notice";
import Page from "../components/ui/Page";
import { useTerms } from "../store/queries/useTerms";
import { listInWords } from "../utils/numbers";

function Chooser({ navigation, params: { jobId, period, added, search: firstSearch = "" } }) {
  const { job } = useTerms(jobId);
  const [search, setSearch] = useState(added ? "" : firstSearch);
  const choose = (choice) => {
    Keyboard.dismiss();
    navigation.navigate("RuleEditor", { jobId, period, choice });
  };
  return (
    <Page tag={job?.name || "New job"} title="Add a rule">
      {added ? (
        <Notice tone="success">
          {`Added ${listInWords(added.names.map((name) => `“${name}”`))}. Choose the next rule, or go back if that was the last.`}
        </Notice>
      ) : null}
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

/** `period` is the first day of the period that it was opened from. It starts afresh after each rule `added`. */
export default function RuleChooserScreen({ navigation, route: { params } }) {
  return <Chooser key={params.added?.id} navigation={navigation} params={params} />;
}
