import { useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { space } from "../../constants/tokens";
import { PageRefsContext } from "./errorScroll";
import FailedRead from "./FailedRead";
import { KeyboardAwareScrollView, KeyboardStickyView } from "./keyboard";
import { themedStyles } from "./themedStyles";
import TopBar from "./TopBar";

// Leaves room under a focused field for its error.
const FIELD_CLEARANCE = 56;

/**
 * A screen: its bar, anything `pinned` under it, its scrolling content, and a `footer` that rides above
 * the keyboard. A screen that brings its own list sets `scrolls` to false.
 */
export default function Page({ pinned, footer, scrolls = true, children, ...bar }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scroller = useRef(null);
  const content = useRef(null);
  const refs = useMemo(() => ({ scroller, content }), []);
  const clearance = space.xxl + (footer || bar.isTab ? 0 : insets.bottom);
  return (
    <View style={styles.page}>
      {bar.title ? <TopBar {...bar} /> : <View style={{ height: insets.top }} />}
      <FailedRead />
      {pinned}
      {scrolls ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          ref={scroller}
          tabIndex={0}
        >
          <View ref={content} style={[styles.content, { paddingBottom: clearance }]}>
            <PageRefsContext value={refs}>{children}</PageRefsContext>
          </View>
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: { gap: space.lg, paddingHorizontal: space.edge, paddingTop: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.card,
  },
}));
