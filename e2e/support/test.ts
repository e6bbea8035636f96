import { test as base, expect } from "@playwright/test";
import { shopperOn } from "./app";
import { TODAY } from "./backups";
import { serve } from "./server";

export { expect };

export const test = base.extend({
  origin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern to find fixtures.
    async ({}, provide) => {
      const server = await serve();
      await provide(server.origin);
      server.close();
    },
    { scope: "worker" },
  ],

  /** Every test also proves that the app throws nothing and asks no other host for anything. */
  app: async ({ page, context, origin }, provide) => {
    const faults = [];
    await context.route(
      (url) => url.origin !== origin,
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      }
    );
    page.on("pageerror", (error) => faults.push(error.stack));
    // Evening in Los Angeles, when it is already tomorrow in UTC.
    await context.clock.install({ time: `${TODAY}T18:00:00-08:00` });
    await provide(await shopperOn(page, origin));
    expect(faults).toEqual([]);
  },
});
