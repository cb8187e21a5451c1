import { File } from "expo-file-system";

export async function measureFile(uri) {
  return new File(uri).size;
}

export async function removeTemporaryFile(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}
