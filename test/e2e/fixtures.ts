import { test as base, expect } from "@playwright/test";
import { serveApp } from "../helpers/browser";
import { Camper } from "../helpers/camper";

export { expect };

/** Every journey fails on a console error, and on a request that leaves the page's own origin. */
export const test = base.extend<{ app: Camper }, { origin: string }>({
	origin: [
		// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
		async ({}, provide) => {
			const server = await serveApp();
			await provide(server.url);
			server.close();
		},
		{ scope: "worker" },
	],
	app: async ({ page, origin }, provide) => {
		const faults: string[] = [];
		page.on("console", (message) => message.type() === "error" && faults.push(message.text()));
		page.on("pageerror", (error) => faults.push(String(error.stack)));
		await page.route(
			(url) => url.origin !== origin,
			(route) => {
				faults.push(`Request to ${route.request().url()}`);
				return route.abort();
			},
		);
		await provide(new Camper(page, origin));
		expect(faults).toEqual([]);
	},
});
