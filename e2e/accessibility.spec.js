import { AxeBuilder } from "@axe-core/playwright";

import { expect, test } from "./support/test";
import { setUpNightNurse, tourScreens } from "./support/tour";

const LONG_NAME = "NorthernValleyRegionalMedicalCenter WEST";

test.use({ viewport: { width: 320, height: 640 } });

/** The texts that run past the screen's edge, or are cut off by a box that does not scroll. */
function findOverflow() {
  const texts = [...document.querySelectorAll("[dir=auto]:not(input, textarea)")].filter((text) =>
    text.checkVisibility(),
  );
  return texts
    .filter((text) => getComputedStyle(text).textOverflow !== "ellipsis")
    .filter(
      (text) =>
        text.getBoundingClientRect().right > window.innerWidth || text.scrollWidth > text.clientWidth + 1,
    )
    .map((text) => text.textContent);
}

async function checkEveryScreen({ app, page }) {
  test.slow();
  const findings = [];
  const look = async (screen) => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    for (const { id, impact, nodes } of violations) {
      if (["serious", "critical"].includes(impact)) findings.push(`${screen}: ${id} at ${nodes[0].html}`);
    }
    for (const text of await page.evaluate(findOverflow)) findings.push(`${screen}: “${text}” overflows`);
  };

  await page.clock.install({ time: new Date("2026-06-11T20:00:00-04:00") });
  await page.goto("/");
  await app.button("I understand").waitFor();
  await look("first-run");
  await app.tap("I understand");
  await look("no-jobs");
  await setUpNightNurse(app, LONG_NAME, "38500", "4250");
  await tourScreens(app, LONG_NAME, look);
  expect(findings).toEqual([]);
}

for (const colorScheme of ["light", "dark"]) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });
    test(
      "no screen has a serious axe finding or overflows, at 320 wide with long names and amounts",
      checkEveryScreen,
    );
  });
}
