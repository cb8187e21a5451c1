import { test as base, expect } from "@playwright/test";

import { AppDriver } from "./AppDriver";

/** Every flow runs with all other hosts blocked, and fails if it reaches for one or the page throws. */
export const test = base.extend({
  app: async ({ page, context, baseURL }, use) => {
    const faults = [];
    const isElsewhere = (url) => /^(https?|wss?):/.test(url.protocol) && url.origin !== baseURL;
    await context.route(isElsewhere, (route) => {
      faults.push(`Reached for ${route.request().url()}`);
      return route.abort();
    });
    page.on("websocket", (socket) => faults.push(`Reached for ${socket.url()}`));
    page.on("pageerror", (error) => faults.push(error.message));
    const app = new AppDriver(page);
    await use(app);
    expect(faults).toEqual([]);
  },
});

export { expect };
