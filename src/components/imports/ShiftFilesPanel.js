import { useNavigation } from "@react-navigation/native";

import { useAppStore } from "../../store/appStore";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";

export default function ShiftFilesPanel() {
  const navigation = useNavigation();
  const hasJobs = useAppStore((state) => state.jobs.length > 0);
  return (
    <Panel title="Import and export" tight>
      <ListRow
        icon="download-outline"
        title="Import shifts"
        detail="From a spreadsheet or another tracker."
        onPress={() => navigation.navigate("Import")}
      />
      {hasJobs && (
        <ListRow
          divided
          icon="share-outline"
          title="Export a report"
          detail="For any dates, of one job or all."
          onPress={() => navigation.navigate("Export")}
        />
      )}
    </Panel>
  );
}
