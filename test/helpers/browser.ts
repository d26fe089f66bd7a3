import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import sirv from "sirv";
import which from "which";

/** The moment at which journeys and screenshots start: Sunday, June 27, 2027, in Ontario. */
export const NOW = "2027-06-27T10:00:00-04:00";

export const PHONE = {
	viewport: { width: 390, height: 844 },
	locale: "en-US",
	timezoneId: "America/Toronto",
} satisfies BrowserContextOptions;

/** The headless shell comes first because it opens a page in half the time. */
const BROWSERS = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome", "chrome"];

export function launchOptions(): LaunchOptions {
	const onPath = BROWSERS.map((name) => which.sync(name, { nothrow: true }));
	const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(Boolean);
	if (!executablePath)
		throw new Error("Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its program file.");
	return { executablePath, args: ["--disable-quic"] };
}

/** Serves the output of `npm run export:web` on a free local port. */
export async function serveApp(): Promise<{ url: string; close(): void }> {
	const server = createServer(sirv("dev/browser/dist", { dev: true })).listen(0, "127.0.0.1");
	await once(server, "listening");
	return {
		url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
		close: () => server.close().closeAllConnections(),
	};
}
