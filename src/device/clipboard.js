import { setStringAsync } from "expo-clipboard";

export async function copyText(text) {
  if (!(await setStringAsync(text)))
    throw new Error("It couldn't be copied. Select the text to copy it by hand.");
}
