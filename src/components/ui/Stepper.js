import IconButton from "./IconButton";
import Inline from "./Inline";
import Txt from "./Txt";

/** A title between two arrows. An arrow with no handler is disabled. */
export default function Stepper({ title, unit, onEarlier, onLater }) {
  return (
    <Inline>
      <IconButton
        repeats
        icon="chevron-back"
        label={`Earlier ${unit}`}
        disabled={!onEarlier}
        onPress={onEarlier}
      />
      <Txt variant="heading" center aria-live="polite" style={{ flex: 1 }}>
        {title}
      </Txt>
      <IconButton
        repeats
        icon="chevron-forward"
        label={`Later ${unit}`}
        disabled={!onLater}
        onPress={onLater}
      />
    </Inline>
  );
}
