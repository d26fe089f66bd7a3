import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./test/helpers/browser";

export default defineConfig({
	testDir: "test/e2e",
	fullyParallel: true,
	forbidOnly: !!process.env.CI,
	retries: process.env.CI ? 1 : 0,
	workers: "75%",
	reporter: "line",
	timeout: 120_000,
	expect: { timeout: 15_000 },
	use: { ...PHONE, actionTimeout: 30_000, launchOptions: launchOptions(), screenshot: "only-on-failure" },
});
