import { testStubFlows } from "../test/phone/stubFlows";
import { expectText, tap } from "../test/phone/app";
import { USER_FOLDER } from "../test/phone/nativeModules";
import { native } from "../test/phone/stubModules";

import { File } from "expo-file-system";

testStubFlows();

test("a photo of no known type comes back uncopied, and is refused without being deleted", async () => {
  const original = new File(USER_FOLDER, "unknown");
  original.write("?");
  native.pickPhoto.mockResolvedValueOnce({ canceled: false, assets: [{ type: null, uri: original.uri }] });
  await tap(/^Import a photo/);
  await expectText(/can't be opened as a picture/);
  expect(original.exists).toBe(true);
});
