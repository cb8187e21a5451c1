import { expectNoText, expectText, launchWithJob, tap } from "../test/phone/app";
import { testSharedFlows } from "../test/phone/sharedFlows";

import DateTimePicker from "@react-native-community/datetimepicker";
import { fireEvent, screen } from "@testing-library/react-native";

testSharedFlows();

test("a wheel that is closed without Done changes nothing", async () => {
  await launchWithJob();
  await tap("Log a shift by hand");
  await tap("End time: 17:00");
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, new Date("2020-01-01T18:30Z"));
  await tap("Close");
  await expectNoText("Done");
  await expectText(/8\.00 h paid/);
});
