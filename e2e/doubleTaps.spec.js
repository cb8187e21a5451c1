import { addStubByHand } from "./support/paystubs";
import { expect, test } from "./support/test";

/** Two touches on one spot, stamped 200 ms apart. The second waits for what the first brings up, however slow the machine. */
async function doubleTap({ page }, button, whatFollows) {
  await button.click({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  const began = await page.evaluate(() => performance.now());
  const tapAt = async (time) => {
    // The page's clock stamps an event when it is handled, where a phone stamps the touch.
    await page.evaluate(
      (stamp) =>
        void Object.defineProperty(Event.prototype, "timeStamp", { configurable: true, get: () => stamp }),
      time,
    );
    await page.mouse.click(x + width / 2, y + height / 2);
  };
  await tapAt(began);
  await expect(whatFollows).toBeVisible();
  await tapAt(began + 200);
}

test.beforeEach(async ({ app }) => {
  await app.start("2026-06-05T09:00:00-04:00");
  await app.addJob();
  await app.openTab("Home");
});

test("double taps on the clock's buttons make one shift with one break", async ({ app }) => {
  for (const [time, button, next] of [
    ["09:00", "Clock In", "Start break"],
    ["10:00", "Start break", "End break"],
    ["10:30", "End break", "Start break"],
    ["14:30", "Clock Out", "Save shift"],
  ]) {
    await app.relaunchAt(`2026-06-05T${time}:00-04:00`);
    await doubleTap(app, app.button(button), app.button(next));
    await app.page.waitForTimeout(500);
    await expect(app.button(next)).toBeVisible();
  }
  await doubleTap(app, app.button("Save shift"), app.button("Clock In"));
  await app.page.waitForTimeout(500);
  await app.expectScreen("Home");
  await app.expectGross("$100.00");
});

test("a double tap on Close period leaves it closed", async ({ app }) => {
  await app.addShift("2026-05-26T09:00", "2026-05-26T17:00");
  await app.openPeriod();
  await app.tap("Earlier period");
  await addStubByHand(app, { "Gross pay": "160" });
  await app.tap("Back");
  await doubleTap(app, app.button("Close period"), app.button("Reopen period"));
  await app.page.waitForTimeout(500);
  await expect(app.dialog).toHaveCount(0);
  await expect(app.byId("period total")).toContainText("Closed");
});
