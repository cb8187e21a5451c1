import { expectText, launchIntoNewShift, tap } from "../test/phoneApp";

import DateTimePicker from "@react-native-community/datetimepicker";
import { Picker } from "@react-native-picker/picker";
import { fireEvent, screen } from "@testing-library/react-native";

test("on iOS, a wheel's choice counts on Done, and the shift reaches its period", async () => {
  await launchIntoNewShift();
  await tap("End time: 17:00");
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, new Date("2020-01-01T18:30Z"));
  await tap("Done");
  await tap("Job: Cafe");
  fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", "1");
  await tap("Done");
  await expectText("9.50 h paid");

  await tap("Save shift");
  await tap("$285.00");
  await tap("Regular");
  await expectText("9.50 h × $30.00 = $285.00");
});
