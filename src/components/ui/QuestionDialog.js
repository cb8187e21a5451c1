import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo, BackHandler, Keyboard, Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { corner, space } from "../../constants/tokens";
import ActionButton from "./ActionButton";
import { KeyboardAvoidingView } from "./keyboard";
import FigureRows from "./FigureRows";
import Stack from "./Stack";
import TextField from "../forms/TextField";
import { themedStyles } from "./themedStyles";
import { clearMessage } from "./toasts";
import Txt from "./Txt";

const INPUTS = {
  text: {
    Control: TextField,
    props: { autoCapitalize: "characters", autoCorrect: false },
    accepts: (value, { expected }) => value.trim().toUpperCase() === expected,
  },
};

/**
 * The store's open question, on every platform. It is an overlay and not a Modal, because iOS drops
 * a modal that opens while another is closing, and questions often follow one another.
 */
export default function QuestionDialog({ question }) {
  const styles = useStyles();
  const { title, message, rows = [], input, choices, cancelLabel = "Cancel", answer } = question;
  const { Control, props, accepts } = INPUTS[input?.kind] ?? {};
  const [value, setValue] = useState(input?.initial);
  const insets = useSafeAreaInsets();
  const dialog = useRef(null);

  useEffect(() => {
    Keyboard.dismiss();
    clearMessage();
    if (Platform.OS === "web") return dialog.current.focus();
    AccessibilityInfo.announceForAccessibility(title);
    const backButton = BackHandler.addEventListener("hardwareBackPress", () => {
      answer(null);
      return true;
    });
    return () => backButton.remove();
  }, [answer, title]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View
        ref={dialog}
        role="alertdialog"
        aria-modal
        aria-label={title}
        tabIndex={-1}
        style={[
          styles.dialog,
          { marginTop: insets.top + space.edge, marginBottom: insets.bottom + space.edge },
        ]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Txt variant="title" role="heading" aria-level={2}>
            {title}
          </Txt>
          <Txt color="textSoft">{message}</Txt>
          {rows.length > 0 && <FigureRows rows={rows} />}
          {Control ? <Control label={input.label} value={value} onChange={setValue} {...props} /> : null}
          <Stack>
            {choices.map(({ key, label, variant }, index) => (
              <ActionButton
                key={key}
                title={label}
                variant={variant}
                disabled={index === 0 && Boolean(input) && !accepts(value, input)}
                onPress={() => answer({ choice: key, value })}
              />
            ))}
            <ActionButton title={cancelLabel} variant="secondary" onPress={() => answer(null)} />
          </Stack>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  scrim: {
    position: "absolute",
    inset: 0,
    justifyContent: "center",
    paddingHorizontal: space.edge,
    backgroundColor: palette.scrim,
  },
  dialog: {
    flexShrink: 1,
    borderRadius: corner.hero,
    backgroundColor: palette.card,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  content: { gap: space.lg, padding: space.edge },
}));
