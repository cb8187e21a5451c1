import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { Platform } from "react-native";

import { confirm } from "../../store/questions";
import { InputError } from "../../store/records";
import { scrollToFirstError } from "../ui/errorScroll";
import { hideToast, showRefusal } from "../ui/toasts";
import { useAction } from "../ui/useAction";

const DISCARD = {
  title: "Discard your changes?",
  message: "What you entered here has not been saved.",
  action: "Discard",
  cancelLabel: "Keep editing",
  danger: true,
};

function useUnloadWarning(isOn) {
  useEffect(() => {
    if (!isOn || Platform.OS !== "web") return;
    const warn = (event) => event.preventDefault();
    window.addEventListener("beforeunload", warn);
    return () => window.removeEventListener("beforeunload", warn);
  }, [isOn]);
}

/**
 * What every screen with a form does: ask before changes are lost, save once, and leave when done.
 * `finish(task, leave)` runs a store action and leaves (by default, back) unless it resolves to false.
 * `save` does the same for a valid form, passing its record to `task`.
 */
export function useEditor(form, isChanged = form.isChanged) {
  const navigation = useNavigation();
  const run = useAction();
  const isDone = useRef(false);
  const isSaving = useRef(false);

  useUnloadWarning(isChanged);
  usePreventRemove(isChanged, async ({ data }) => {
    // A save under way will leave by itself.
    if (isDone.current || (!isSaving.current && (await confirm(DISCARD)))) navigation.dispatch(data.action);
  });

  const finish = (task, leave = () => navigation.goBack()) =>
    run(async () => {
      if (isDone.current) return;
      hideToast();
      isSaving.current = true;
      try {
        const result = await task();
        if (result === false) return;
        isDone.current = true;
        leave(result);
      } catch (error) {
        if (!(error instanceof InputError)) throw error;
        form.refuse(error.fields);
        scrollToFirstError();
        showRefusal();
      } finally {
        isSaving.current = false;
      }
    });

  const save = (task, leave) =>
    finish(() => {
      form.reveal();
      if (!form.isValid) throw new InputError({});
      return task(form.record);
    }, leave);

  return { save, finish };
}
