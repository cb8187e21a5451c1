import { drawStub, simpleStub } from "../../test/drawnStubs/drawStub";
import { addStubByHand, importStub } from "./paystubs";

/** Sets up a nurse's job and a fortnight of nights, ending on Home. */
export async function setUpNightNurse(app, name = "Mercy Hospital", rate = "38.50", extra = "4.25") {
  await app.beginJob({
    "Job name": name,
    "Hourly rate": rate,
    "Pay frequency": "Every two weeks",
    "First day of a pay period": "2026-05-31",
    Payday: "Days after the period ends",
  });
  await app.addRule("Over 40 hours a week");
  await app.addRule("Nights", { "Extra per hour": extra });
  await app.addRule("Weekends", { "Extra per hour": extra });
  await app.tap(/^Overtime options/);
  await app.fill({ "Overtime is figured on": "The week's average rate" });
  await app.saveJob();
  const nights = [
    "05-05",
    "05-07",
    "05-12",
    "05-19",
    "05-20",
    "05-26",
    "05-28",
    "06-01",
    "06-02",
    "06-04",
    "06-05",
    "06-08",
    "06-09",
    "06-12",
  ];
  for (const night of nights) {
    const start = new Date(`2026-${night}T19:00Z`);
    const end = new Date(start.getTime() + 12.5 * 3_600_000);
    await app.addShift(start.toISOString(), end.toISOString(), {
      "Unpaid break": "30",
      Bonus: night === "06-05" ? "100" : "",
    });
  }
}

async function tourPaystub(app, look) {
  await app.tap("Add paystub");
  await look("stub-capture");
  const stub = simpleStub({ period: "05/31/2026 - 06/13/2026", payDate: "06/19/2026" });
  const buffer = await drawStub(app.page.context().browser(), stub, "png");
  await importStub(app, /^Import a photo/, { name: "stub.png", mimeType: "image/png", buffer });
  await app.button("Skip crop").waitFor();
  await look("stub-crop");
  await app.tap("Skip crop");
  await look("stub-reading");
  await app.button("Save paystub").waitFor({ timeout: 120_000 });
  await look("stub-review");
  await app.tap("Save paystub");
  await app.expectScreen("Comparison");
  await app.text("Looking for an explanation").waitFor({ state: "hidden" });
  await look("comparison");
  await app.tap("Write a query for payroll");
  await app.button("Copy").waitFor();
  await look("payroll-query");
  await app.tap("Back");
  await app.tap(/^Add back pay/);
  await app.button("Save back pay").waitFor();
  await look("back-pay");
  await app.tap("Back");
  await app.tap(/^Export/);
  await app.button("Export PDF").waitFor();
  await look("export");
  await app.tap("Back");
  await app.tap("Back");
}

async function tourPlans(app, look) {
  await app.tap("Repeat shifts");
  await app.choose("In a cycle");
  await app.byId("rota review").waitFor();
  await look("rota");
  await app.tap("Add shifts");
  await app.choose("Calendar");
  await app.byId("calendar").waitFor();
  await look("calendar");
  await app.tap(/^Undo/);
  await app.choose("List");
}

async function tourImport(app, look) {
  await app.tap(/^Import shifts/);
  await look("import");
  const sheet = "Date,In,Out,Tips\n4/20/2026,9:00 AM,5:30 PM,12.50\n4/21/2026,OFF,,";
  const [chooser] = await Promise.all([app.page.waitForEvent("filechooser"), app.tap("Choose a file")]);
  await chooser.setFiles({ name: "hours.csv", mimeType: "text/csv", buffer: Buffer.from(sheet) });
  await app.tap(/^Change how it is read/);
  await look("import-read");
  await app.tap("Back");
}

async function tourSecondJob(app, look) {
  await app.addJob({ "Job name": "Diner" });
  await app.openPeriod("Diner");
  await addStubByHand(app, { "Gross pay": "120" });
  await app.tap("Back");
  await app.tap("Back");
  await app.button(/paystub differences open/).waitFor();
  await look("two-jobs");
  await app.tap(/paystub differences open/);
  await app.text("Differences").first().waitFor();
  await look("still-open");
}

/** Visits every screen of a job set up as above, and calls `look(name)` on each. */
export async function tourScreens(app, name, look) {
  await look("home");
  await app.tap("Clock In");
  await app.tap("Start break");
  await look("clock");

  await app.openTab("Shifts");
  await app.byId("shift row").first().waitFor();
  await look("shifts");
  await app.byId("shift row").nth(3).click();
  await app.tap(/^More options/);
  await look("shift-editor");
  await app.tap("Back");
  await tourPlans(app, look);

  await app.openPeriod(name);
  await app.byId("group overtime").waitFor();
  await look("period");
  await app.byId("group overtime").click();
  await app.tap(/^Over 40 h a week/);
  await app.tap(/^Fri, Jun 5/);
  await look("period-explained");
  await tourPaystub(app, look);
  await app.tap("Add bonus");
  await app.tap("Save bonus");
  await look("bonus-editor");
  await app.tap("Back");
  await app.tap("Past periods");
  await app.byId("year total").waitFor();
  await look("past-periods");
  await app.tap("Back");
  await app.tap("Later period");
  await app.text("No shifts in this period yet.").waitFor();
  await look("empty-period");
  await app.tap("Back");

  await app.openTab("Jobs");
  await look("jobs");
  await app.editJob(name);
  await app.tap(/^Overtime options/);
  await look("job-editor");
  await app.tap("Add a raise");
  await look("raise");
  await app.tap("Close");
  await app.tap(/^Nights/);
  await look("rule-editor");
  await app.tap("Back");
  await app.tap("Add a rule");
  await look("rule-chooser");
  await app.tap("Holidays");
  await app.tap(/^Other days/);
  await look("rule-calendar");
  await app.tap("Back");
  await app.expectScreen("Add a rule");
  await app.tap("Back");
  await app.expectScreen("Edit job");
  await app.tap("Back");

  await app.tap("Settings");
  await look("settings");
  await app.tap(/^Currency/);
  await look("currency");
  await app.tap("Close");
  await app.tap("Delete all data");
  await look("question");
  await app.answer("Cancel");
  await tourImport(app, look);
  await app.tap("Back");
  await tourSecondJob(app, look);
}
