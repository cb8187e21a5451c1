import { expect } from "@playwright/test";

/** Uses the app as a person would: by the roles and names of what is on screen. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  /** A fresh install at the given time, past the disclaimer. */
  async start(time = "2026-06-05T20:00:00-04:00") {
    await this.page.clock.install({ time: new Date(time) });
    await this.page.goto("/");
    await this.tap("I understand");
  }

  /** Jumps to another time and launches the app again. */
  async relaunchAt(time) {
    await this.page.clock.setSystemTime(new Date(time));
    await this.page.reload();
  }

  /** A text names a button exactly; a pattern can name part of it. */
  button(name) {
    return this.page.getByRole("button", { name, exact: true });
  }

  tap(name) {
    return this.button(name).click();
  }

  field(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  text(words) {
    return this.page.getByText(words).filter({ visible: true });
  }

  byId(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  get dialog() {
    return this.page.getByRole("alertdialog");
  }

  answer(name) {
    return this.dialog.getByRole("button", { name, exact: true }).click();
  }

  choose(name) {
    return this.page.getByRole("radio", { name, exact: true }).click();
  }

  openTab(name) {
    return this.page.getByRole("tab", { name }).click();
  }

  expectScreen(title) {
    return expect(this.page.getByRole("heading", { level: 1, name: title, exact: true })).toBeVisible();
  }

  /** Types into, or picks from, each field named by its label. */
  async fill(values) {
    for (const [label, value] of Object.entries(values)) {
      const field = this.field(label);
      const isSelect = await field.evaluate((element) => element.tagName === "SELECT");
      await (isSelect ? field.selectOption({ label: value }) : field.fill(String(value)));
    }
  }

  async search(label, words, choice) {
    await this.tap(new RegExp(`^${label}:`));
    await this.fill({ Search: words });
    await this.tap(choice);
  }

  /** Opens a blank job and fills it in, without saving. */
  async beginJob(values) {
    await this.openTab("Jobs");
    await this.tap("Add job");
    await this.fill({ "Job name": "Warehouse", "Hourly rate": "20", ...values });
  }

  /** From the job editor: adds a rule from a kind or an example. */
  async addRule(choice, values = {}) {
    await this.tap("Add a rule");
    await this.tap(choice);
    await this.fill(values);
    await this.tap(/^Save rules?$/);
  }

  async saveJob() {
    await this.tap("Save job");
    await this.expectScreen("Jobs");
  }

  async addJob(values = {}, examples = []) {
    await this.beginJob(values);
    for (const example of examples) await this.addRule(example);
    await this.saveJob();
  }

  async editJob(name = "Warehouse") {
    await this.openTab("Jobs");
    await this.tap(new RegExp(`^${name}`));
  }

  /** Opens a new shift from `start` to `end` (each "YYYY-MM-DDTHH:MM"), without saving. */
  async beginShift(start, end, { Job, ...values } = {}) {
    await this.openTab("Home");
    await this.tap("Log a shift by hand");
    await this.expectScreen("New shift");
    await this.fill({
      ...(Job && { Job }),
      "Start date": start.slice(0, 10),
      "Start time": start.slice(11, 16),
      "End date": end.slice(0, 10),
      "End time": end.slice(11, 16),
      "Unpaid break": "",
      ...values,
    });
  }

  async saveShift() {
    await this.tap("Save shift");
    await this.expectScreen("Home");
  }

  async addShift(...details) {
    await this.beginShift(...details);
    await this.saveShift();
  }

  /** Opens the job's current period from Home. */
  async openPeriod(name = "Warehouse") {
    await this.openTab("Home");
    await this.byId(`estimate of ${name}`).getByRole("button").first().click();
    await this.expectScreen("Pay period");
  }

  expectGross(amount) {
    return expect(this.byId("gross")).toHaveText(amount);
  }

  /** Drags a row of the Shifts list to the left. */
  async swipe(row) {
    const { x, y, width, height } = await row.boundingBox();
    const { mouse } = this.page;
    await mouse.move(x + width - 20, y + height / 2);
    await mouse.down();
    await mouse.move(x + 20, y + height / 2, { steps: 12 });
    await mouse.up();
  }
}
