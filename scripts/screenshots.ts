import { chromium } from "@playwright/test";
import { mkdir } from "node:fs/promises";
import { parseArgs } from "node:util";
import { launchOptions, PHONE, serveApp } from "../test/helpers/browser";
import { Camper } from "../test/helpers/camper";
import { SCENES } from "../test/scenes";
import { stage, VIEWS } from "../test/scenes/views";
import { writeStrip } from "./strip";

/** Writes screenshots/<view>/<scene>.png, and screenshots/<scene>.png with its views side by side. */
async function main(): Promise<void> {
	const anything = { type: "string", default: "" } as const;
	const { values } = parseArgs({ options: { scenes: anything, views: anything } });
	const views = Object.entries(VIEWS).filter(([name]) => new RegExp(values.views).test(name));
	const server = await serveApp();
	const browser = await chromium.launch(launchOptions());
	await mkdir("screenshots", { recursive: true });
	try {
		for (const scene of SCENES.filter(({ name }) => new RegExp(values.scenes).test(name))) {
			const shots = views.map(async ([name, view]) => {
				const page = await browser.newPage({
					...PHONE,
					locale: view.locale,
					viewport: view.viewport,
					deviceScaleFactor: 1.5,
				});
				await stage(new Camper(page, server.url), scene, view);
				const shot = await page.screenshot({ path: `screenshots/${name}/${scene.name}.png` });
				await page.close();
				return shot;
			});
			await writeStrip(await Promise.all(shots), `screenshots/${scene.name}.png`);
			console.log(`screenshots/${scene.name}.png`);
		}
	} finally {
		await browser.close();
		server.close();
	}
}

void main();
