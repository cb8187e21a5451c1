import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";

import { confirm } from "../../store/questions";
import { InputError } from "../../store/records";
import { scrollToFirstError } from "../ui/errorScroll";
import { clearMessage, showRefusal } from "../ui/toasts";
import { useAction } from "../ui/useAction";

const DISCARD = {
  title: "Discard your changes?",
  message: "What you entered here has not been saved.",
  action: "Discard",
  cancelLabel: "Keep editing",
  danger: true,
};

function useLeaveGuard(navigation, progress, isChanged) {
  const onLeave = useEffectEvent(async (event) => {
    if (progress.isDone) return;
    if (progress.wasRefused) clearMessage();
    if (!isChanged()) return;
    event.preventDefault();
    // A save under way will leave by itself.
    if (!progress.isSaving && (await confirm(DISCARD))) navigation.dispatch(event.data.action);
  });
  const onUnload = useEffectEvent((event) => isChanged() && event.preventDefault());

  useEffect(() => navigation.addListener("beforeRemove", (event) => onLeave(event)), [navigation]);
  useEffect(() => {
    if (Platform.OS !== "web") return;
    const warn = (event) => void onUnload(event);
    window.addEventListener("beforeunload", warn);
    return () => window.removeEventListener("beforeunload", warn);
  }, []);
}

function validRecord(form) {
  form.reveal();
  const { isValid, record } = form.getState();
  if (!isValid) throw new InputError({});
  return record;
}

async function attempt(progress, form, task, leave) {
  if (progress.isDone) return;
  clearMessage();
  progress.isSaving = true;
  try {
    const result = await task();
    if (result === false) return;
    progress.isDone = true;
    leave(result);
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    form.refuse(error.fields);
    scrollToFirstError();
    showRefusal();
    progress.wasRefused = true;
  } finally {
    progress.isSaving = false;
  }
}

/**
 * What every screen with a form does: ask before changes are lost, save once, and leave when done.
 * `finish(task, leave)` runs a store action and leaves (by default, back) unless it resolves to false.
 * `save` does the same for a valid form, passing its record to `task`.
 */
export function useEditor(form, hasOtherChanges = false) {
  const navigation = useNavigation();
  const run = useAction();
  const [progress] = useState({ isSaving: false, isDone: false, wasRefused: false });
  useLeaveGuard(navigation, progress, () => hasOtherChanges || form.getState().isChanged);

  const goBack = () => navigation.goBack();
  const finish = (task, leave) => run(() => attempt(progress, form, task, leave ?? goBack));
  const save = (task, leave) => finish(() => task(validRecord(form)), leave);
  return { save, finish };
}
