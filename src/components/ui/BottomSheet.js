import { Modal, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { APP_WIDTH, corner, space } from "../../constants/tokens";
import { acceptTap } from "./doubleTap";
import { PageRefsContext } from "./errorScroll";
import IconButton from "./IconButton";
import Inline from "./Inline";
import { KeyboardAvoidingView } from "./keyboard";
import TapShield from "./TapShield";
import { themedStyles } from "./themedStyles";
import Txt from "./Txt";

/** Open for as long as it is rendered. It lies over questions and toasts, so close it before either. */
export default function BottomSheet({ title, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => acceptTap(event) && onClose()}
          style={{ flex: 1, minHeight: insets.top + space.xl }}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + space.edge }]}>
          <Inline spread>
            <Txt variant="title" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Txt>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Inline>
          <PageRefsContext value={null}>{children}</PageRefsContext>
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: APP_WIDTH,
    gap: space.lg,
    padding: space.edge,
    borderTopLeftRadius: corner.hero,
    borderTopRightRadius: corner.hero,
    backgroundColor: palette.card,
  },
  title: { flex: 1 },
}));
