import { StyleSheet, View } from "react-native";

import { usePdfChannels } from "./pdfChannel";
import PdfWebView from "./PdfWebView";

/** Must be mounted while `readStub` reads a file. It holds a web view only for that long. */
export default function StubReaderHost() {
  const channels = usePdfChannels();
  return channels.map((channel) => (
    <View key={channel.id} style={styles.outOfSight} aria-hidden>
      <PdfWebView exchange={channel.exchange} />
    </View>
  ));
}

const styles = StyleSheet.create({
  // A web view with no size may never load.
  outOfSight: { position: "absolute", width: 1, height: 1, opacity: 0, pointerEvents: "none" },
});
