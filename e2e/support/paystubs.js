/** From a pay period: opens a blank stub and fills it in, without saving. */
export async function beginStubByHand(app, values) {
  await app.tap("Add paystub");
  await app.tap(/^Enter by hand/);
  await app.expectScreen("Enter paystub");
  await app.fill(values);
}

/** From a pay period: saves a stub, such as `{ "Gross pay": "220.50" }`, and ends on Comparison. */
export async function addStubByHand(app, values) {
  await beginStubByHand(app, values);
  await app.tap("Save paystub");
  await app.expectScreen("Comparison");
}

/** From Add paystub: taps `button` and gives its picker `{ name, mimeType, buffer }`, or a path. */
export async function importStub(app, button, file) {
  const [chooser] = await Promise.all([app.page.waitForEvent("filechooser"), app.tap(button)]);
  await chooser.setFiles(file);
}

/** How many paystub images the browser has stored. */
export const countStoredImages = (app) =>
  app.page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const name = "hourtally-images";
    if (!(await indexedDB.databases()).some((database) => database.name === name)) return 0;
    const database = await resultOf(indexedDB.open(name));
    return resultOf(database.transaction("paystubs").objectStore("paystubs").count());
  });
