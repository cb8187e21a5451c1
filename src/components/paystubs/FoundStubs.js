import { copyScan } from "../../device/stubReader";
import { describeStub } from "../../words/stubWords";
import ActionButton from "../ui/ActionButton";
import ListRow from "../ui/ListRow";
import Notice from "../ui/Notice";
import Panel from "../ui/Panel";
import { useAction } from "../ui/useAction";

/** The stubs of a file that holds several. Review owns the image it is given, so each opening gets a copy. */
export default function FoundStubs({ scan, currency, onOpen }) {
  const run = useAction();
  const open = async (reading) => onOpen({ ...reading, imageUri: await copyScan(reading.imageUri) });
  return (
    <>
      <Notice>
        {`This file holds ${scan.readings.length} paystubs. Open one to check and save it, then come back for the next.`}
      </Notice>
      <Panel tight>
        {scan.readings.map((reading, index) => {
          const { title, figures } = describeStub(reading.fields, currency);
          return (
            <ListRow
              key={reading.imageUri}
              divided={index > 0}
              icon="document-text-outline"
              title={title}
              detail={figures}
              onPress={() => run(() => open(reading))}
            />
          );
        })}
      </Panel>
      <ActionButton title="Choose another file" variant="outline" onPress={scan.cancel} />
    </>
  );
}
