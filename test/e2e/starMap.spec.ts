import sharp from "sharp";
import type { Camper } from "../helpers/camper";
import { aimPhone, AT_CAMP, WINTER_NIGHT } from "../scenes/starMap";
import { expect, test } from "./fixtures";

const sky = (app: Camper) => app.role("img", /^(The sky|Le ciel|El cielo)/);
const label = (app: Camper, name: string) => sky(app).getByText(name, { exact: true });
const redMode = (app: Camper) => app.role("switch", "Red night mode");

async function openMap(app: Camper, query = AT_CAMP, name = "Star Map") {
	await app.open(query, WINTER_NIGHT);
	await app.tap(name);
}

async function find(app: Camper, query: string, name = query) {
	await app.tap("Find in the sky");
	await app.type("Star, planet or constellation", query);
	await app.tap(new RegExp(`^${name},`));
}

/** Where the star is whose name is written beneath it, once the map has come to rest. */
async function starAbove(app: Camper, name: string) {
	await label(app, name).waitFor();
	await app.page.clock.runFor(2500);
	const { x, y, width } = await label(app, name).boundingBox();
	return { x: x + width / 2, y: y - 5 };
}

/** Moves each finger from one x to another, halfway down the screen. */
async function swipe(app: Camper, ...fingers: [number, number][]) {
	const session = await app.page.context().newCDPSession(app.page);
	const at = (share) => fingers.map(([from, to], id) => ({ id, x: from + (to - from) * share, y: 422 }));
	await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: at(0) });
	for (let step = 1; step <= 20; step++)
		await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: at(step / 20) });
	await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

async function expectOnlyRed(app: Camper) {
	await app.page.waitForTimeout(400);
	const [red, green, blue] = (await sharp(await app.page.screenshot()).stats()).channels;
	expect({ lit: red.max > 200, dark: red.mean < 60, green: green.max, blue: blue.max }).toEqual({
		lit: true,
		dark: true,
		green: 0,
		blue: 0,
	});
}

test.use({ hasTouch: true });

test("Acceptance check 6: Premium lock", async ({ app }) => {
	await app.open("location=45,-75");
	await app.tap("Star Map, locked");
	await expect(app.button("Buy")).toBeVisible();
	await expect(sky(app)).toHaveCount(0);
	expect(await app.page.evaluate("phone.isWatched()")).toBe(false);

	await app.tap("Buy");
	await expect(sky(app)).toBeVisible();
});

test("the map follows the phone to Polaris at true north, and stops the sensors when left", async ({ app }) => {
	await openMap(app, "premium=1&location=45,-75");
	await aimPhone(app, { azimuth: 12.6, altitude: 45 });
	await expect(app.text("N 0°")).toBeVisible();
	const { x, y } = await starAbove(app, "Polaris");
	expect(Math.hypot(x - 195, y - 422)).toBeLessThan(8);
	expect(await sky(app).locator("path").count()).toBeLessThan(15);

	await app.tap("Back");
	await expect.poll(() => app.page.evaluate("phone.isWatched()")).toBe(false);
});

test("tapping a star names it", async ({ app }) => {
	await openMap(app);
	const { x, y } = await starAbove(app, "Rigel");
	await app.page.touchscreen.tap(x + 4, y - 4);
	await expect(app.role("heading", "Rigel")).toBeVisible();
	await expect(app.text("Star · Orion · Magnitude 0.1")).toBeVisible();
	await expect(app.text(/^Sets around 2:\d\d\sAM$/)).toBeVisible();
	await expect(app.button("Follow compass")).toHaveCount(0);
	await app.tap("Close");
	await expect(app.role("heading", "Rigel")).toHaveCount(0);
});

test("dragging takes over from the compass until the camper follows it again", async ({ app }) => {
	await openMap(app);
	await expect(app.text("S 179°")).toBeVisible();
	await swipe(app, [40, 350]);
	await expect(sky(app)).toHaveAccessibleName(/east/i);
	await aimPhone(app, { azimuth: 281, altitude: 20 });
	await app.page.clock.runFor(1000);
	await expect(sky(app)).toHaveAccessibleName(/east/i);
	await app.tap("Follow compass");
	await expect(app.text("W 270°")).toBeVisible();
});

test("a pinch zooms and goes on following, and so do the buttons", async ({ app }) => {
	await openMap(app);
	await aimPhone(app, { azimuth: 190, altitude: 45 });
	const span = async () => (await starAbove(app, "Rigel")).y - (await starAbove(app, "Betelgeuse")).y;
	const usual = await span();
	await swipe(app, [155, 55], [235, 335]);
	const pinched = await span();
	expect(pinched).toBeGreaterThan(1.8 * usual);
	await app.tap("Zoom out");
	expect(await span()).toBeLessThan(0.85 * pinched);
	await expect(app.button("Follow compass")).toHaveCount(0);
});

test("a search points the way until the object is in view", async ({ app }) => {
	await openMap(app);
	await find(app, "plough", "Big Dipper");
	await expect(app.text("Turn left")).toBeVisible();
	await aimPhone(app, { azimuth: 50, altitude: -50 });
	await expect(app.text("Aim higher")).toBeVisible();
	await aimPhone(app, { azimuth: 50, altitude: 30 });
	await expect(app.text("In view")).toBeVisible();
	await expect(label(app, "Big Dipper")).toBeVisible();

	await find(app, "Crux");
	await expect(app.text("Does not rise here today")).toBeVisible();
	await app.tap("Show me");
	await expect(label(app, "Crux")).toBeVisible();
});

test("with no compass the sky is dragged, and a search turns it", async ({ app }) => {
	await openMap(app, `${AT_CAMP}&compass=none`);
	await expect(app.text("Drag the sky to look around.")).toBeVisible();
	await swipe(app, [350, 40]);
	await expect(sky(app)).toHaveAccessibleName(/west/i);
	await expect(app.button("Follow compass")).toHaveCount(0);
	await find(app, "Polaris");
	await expect(sky(app)).toHaveAccessibleName("The sky. North, 45° up");
});

test("the calibration hint shows while accuracy is low, and can be dismissed", async ({ app }) => {
	await openMap(app, `${AT_CAMP}&compass=low`);
	const hint = app.text("Calibrate the compass");
	await expect(hint).toBeVisible();
	await app.page.evaluate(`phone.hold({ compass: "good" })`);
	await expect(hint).toHaveCount(0);
	await app.page.evaluate(`phone.hold({ compass: "low" })`);
	await app.tap("Dismiss hint");
	await expect(hint).toHaveCount(0);
});

test("red night mode has no green or blue in any pixel, and is remembered", async ({ app }) => {
	await openMap(app, "premium=1&seed=demo&location=denied&compass=low");
	await redMode(app).click();
	await app.type("Latitude and longitude", "95, 0");
	await app.tap("Use these coordinates");
	await expectOnlyRed(app);
	await app.type("Latitude and longitude", "45, -75");
	await app.tap("Use these coordinates");
	await expectOnlyRed(app);

	await app.tap("Find in the sky");
	await expectOnlyRed(app);
	await app.type("Star, planet or constellation", "Krypton");
	await expectOnlyRed(app);
	await app.tap("Close");
	await find(app, "Moon");
	await expectOnlyRed(app);
	await app.tap("Show me");
	await label(app, "Moon").waitFor();
	await expectOnlyRed(app);

	await app.tap("Change location");
	await app.type("Latitude and longitude", "12");
	await expectOnlyRed(app);
	await app.tap("Close");
	await app.button("Discard").waitFor();
	await expectOnlyRed(app);

	await app.restart();
	await app.tap("Star Map");
	await expect(redMode(app)).toBeChecked();
});

test("the map shows the sky over the place chosen in Sky Times", async ({ app }) => {
	await openMap(app, "premium=1&location=denied&compass=none", "Sky Times");
	await app.type("Latitude and longitude", "-45, -72");
	await app.tap("Use these coordinates");
	await app.tap("Back");
	await app.tap("Star Map");
	await expect(app.text("45.00° S, 72.00° W")).toBeVisible();
	await find(app, "southern cross", "Crux");
	await expect(app.text("Up all day and night")).toBeVisible();
});

for (const [locale, title, bear] of [
	["en-US", "Star Map", "Ursa Major"],
	["fr-CA", "Carte du ciel", "Grande Ourse"],
	["es-MX", "Mapa estelar", "Osa Mayor"],
]) {
	test.describe(locale, () => {
		test.use({ locale });

		test("labels, as the browser sets them, are whole and apart all round the sky", async ({ app }) => {
			await openMap(app, AT_CAMP, title);
			const seen = [];
			for (const azimuth of [50, 120, 190, 260, 330]) {
				await aimPhone(app, { azimuth, altitude: 30 });
				await app.page.clock.runFor(1000);
				const labels = await sky(app)
					.getByText(/\w/)
					.evaluateAll((elements) =>
						elements.map((element) => ({
							...element.getBoundingClientRect().toJSON(),
							text: element.textContent,
							cut: element.scrollWidth > element.clientWidth,
						})),
					);
				const touches = (a, b) =>
					a !== b && Math.min(a.right - b.left, b.right - a.left, a.bottom - b.top, b.bottom - a.top) > 1;
				expect(labels.filter((a) => a.cut || labels.some((b) => touches(a, b)))).toEqual([]);
				seen.push(...labels.map(({ text }) => text));
			}
			expect(seen).toContain(bear);
		});
	});
}
