import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { space } from "../../constants/tokens";
import { carryOut } from "../../store/actions/carryOut";
import { usePlan } from "../../store/queries/usePlan";
import ActionButton from "../ui/ActionButton";
import BottomSheet from "../ui/BottomSheet";
import { useAction } from "../ui/useAction";
import FromWhichDate from "./FromWhichDate";
import PlanEffects from "./PlanEffects";

async function carryOutHidden(change, setHidden, onDone, onClose) {
  // A sheet would lie over the plan's question, and over the message of a failure.
  setHidden(true);
  const undo = await carryOut(change).catch((error) => {
    onClose();
    throw error;
  });
  if (!undo) return setHidden(false);
  onClose();
  onDone?.(undo);
}

/** A change that has no form of its own: its first day (if it has a `term`), its effects, and a button. */
export default function ChangeSheet({
  title,
  action,
  danger = false,
  change,
  term,
  onDone,
  onClose,
  children,
}) {
  const run = useAction();
  const preview = usePlan(change);
  const [isHidden, setHidden] = useState(false);
  if (isHidden) return null;
  return (
    <BottomSheet title={title} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
        {term ? (
          <FromWhichDate preview={preview} term={term} />
        ) : (
          <PlanEffects effects={preview.plan?.effects ?? []} />
        )}
      </ScrollView>
      <ActionButton
        title={action}
        variant={danger ? "danger" : "primary"}
        disabled={preview.plan?.refusal?.kind === "firstDay"}
        onPress={() => run(() => carryOutHidden(preview.change, setHidden, onDone, onClose))}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ content: { gap: space.lg } });
