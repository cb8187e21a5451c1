import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { space } from "../../constants/tokens";
import Stack from "../ui/Stack";
import { themedStyles } from "../ui/themedStyles";
import Txt from "../ui/Txt";

/** A picture that fills the screen, between an instruction and its `buttons`. */
export default function CaptureStage({ instruction, buttons, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <>
      <View style={styles.stage}>
        <Txt variant="small" color="onDark" center style={styles.instruction}>
          {instruction}
        </Txt>
        {children}
      </View>
      <Stack style={[styles.buttons, { paddingBottom: insets.bottom + space.md }]}>{buttons}</Stack>
    </>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  stage: { flex: 1, backgroundColor: palette.navy },
  instruction: { paddingHorizontal: space.edge, paddingVertical: space.md },
  buttons: { paddingHorizontal: space.edge, paddingTop: space.md, backgroundColor: palette.card },
}));
