import { Image } from "react-native";

import ActionButton from "../components/ui/ActionButton";
import HeroPanel from "../components/ui/HeroPanel";
import Page from "../components/ui/Page";
import Txt from "../components/ui/Txt";
import { useAction } from "../components/ui/useAction";
import AboutPanels from "../components/settings/AboutPanels";
import { themedStyles } from "../components/ui/themedStyles";
import { APP_NAME } from "../constants/disclaimer";
import { corner } from "../constants/tokens";
import { acceptDisclaimer } from "../store/session";

export default function FirstRunScreen() {
  const styles = useStyles();
  const run = useAction();
  return (
    <Page footer={<ActionButton title="I understand" onPress={() => run(acceptDisclaimer)} />}>
      <HeroPanel>
        <Image source={require("../../assets/icon.png")} aria-hidden alt="" style={styles.icon} />
        <Txt variant="hero" role="heading" aria-level={1} color="onDark" maxFontSizeMultiplier={1.2}>
          {APP_NAME}
        </Txt>
        <Txt color="onDarkSoft">
          Log your shifts, see what each pay period should come to, and check it against your paystub.
        </Txt>
      </HeroPanel>
      <AboutPanels />
    </Page>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  icon: { width: 56, height: 56, borderRadius: corner.field, borderWidth: 1, borderColor: palette.glass },
}));
