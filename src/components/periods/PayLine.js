import { View } from "react-native";

import { corner, space } from "../../constants/tokens";
import Fold from "../ui/Fold";
import Txt from "../ui/Txt";
import FigureLine from "../ui/FigureLine";
import { themedStyles } from "../ui/themedStyles";

/** One line of a pay group, which opens into the `parts` (`{ key, label, value }`) behind it. */
export default function PayLine({ title, sum, workings = [], parts, footnote }) {
  const styles = useStyles();
  const summary = (
    <>
      <Txt figures>{sum}</Txt>
      {workings.map((words) => (
        <Txt key={words} variant="small">
          {words}
        </Txt>
      ))}
    </>
  );
  return (
    <View style={styles.line}>
      <Fold title={title} summary={summary} gap={space.xs}>
        {parts.map(({ key, ...part }) => (
          <FigureLine key={key} {...part} />
        ))}
        {footnote ? <Txt variant="small">{footnote}</Txt> : null}
      </Fold>
    </View>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  line: { paddingHorizontal: space.md, borderRadius: corner.field, backgroundColor: palette.page },
}));
