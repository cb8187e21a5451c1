import { useState } from "react";
import { StyleSheet } from "react-native";

import { space } from "../../constants/tokens";
import { rateForRule } from "../../pay/engine/terms";
import { ruleDates } from "../../words/ruleDays";
import { ruleSentence } from "../../words/ruleSentence";
import ActionButton from "../ui/ActionButton";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";
import Stack from "../ui/Stack";
import Tappable from "../ui/Tappable";
import Txt from "../ui/Txt";

const PAGE = 10;

/** A link that opens in place on a rule's versions, the latest first. */
export default function RuleHistory({ name, versions, job, today, onOpen }) {
  const [count, setCount] = useState(0);
  const isOpen = count > 0;
  const shown = versions.slice(Math.max(0, versions.length - count)).reverse();
  return (
    <Stack gap={0}>
      <Tappable
        label={`History of ${name}`}
        aria-expanded={isOpen}
        onPress={() => setCount(isOpen ? 0 : PAGE)}
        style={styles.link}
      >
        <Icon name="time-outline" size={15} color="blue" />
        <Txt variant="small" color="blue">{`History (${versions.length})`}</Txt>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={15} color="blue" />
      </Tappable>
      {shown.map((version) => (
        <ListRow
          key={version.id}
          divided
          title={ruleDates(version)}
          detail={
            version.enabled ? ruleSentence(version, job, rateForRule(job, version, today)) : "Switched off."
          }
          onPress={() => onOpen(version)}
        />
      ))}
      {isOpen && count < versions.length ? (
        <ActionButton
          compact
          variant="outline"
          title="Show earlier ones"
          onPress={() => setCount(count + PAGE)}
        />
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: "row", alignItems: "center", alignSelf: "flex-start", gap: space.xs },
});
