export async function measureFile(uri) {
  return (await (await fetch(uri)).blob()).size;
}

export async function removeTemporaryFile(uri) {
  URL.revokeObjectURL(uri);
}
