import { loadTopics } from "../../src/content/firstAid";
import { inUnits } from "../../src/domain/measures";
import { textsIn } from "../helpers/contentChecks";
import { expect, test } from "./fixtures";

async function openGuide(app, query = "") {
	await app.open(query);
	await app.tab("First Aid");
}

async function openCall(app, query = "") {
	await openGuide(app, query);
	await app.tap("Call for help");
}

async function find(app, words, title) {
	await app.type("Search first aid", words);
	await app.text(title).click();
}

test("CPR is two taps from Home without Premium, under the banner, in the camper's units", async ({ app }) => {
	const banner = app.text("This guide is not a substitute for professional care.");
	await app.open();
	await app.tap("First Aid");
	await expect(banner).toBeInViewport();
	await app.tap("Adult CPR");
	await expect(banner).toBeInViewport();
	await expect(app.text(/^Call the emergency number on speaker/)).toBeInViewport();
	await expect(app.text(/^Push 30 times, 2\sto\s2.4\sinches deep/)).toBeVisible();
	await expect(app.role("heading", "When to seek help")).toBeVisible();
	await expect(app.button("Call for help")).toBeInViewport();
});

test("each case is named up front, numbered from 1, and hands over to the next topic", async ({ app }) => {
	const baby = "Baby under 1 year who can’t cough or cry";
	await openGuide(app, "units=metric");
	await app.tap("Choking");
	await expect(app.button(baby)).toBeInViewport();
	await app.tap(baby);
	await expect(app.role("heading", baby)).toBeInViewport();
	const steps = app.role("group", baby);
	await expect(steps.getByText(/^\d$/)).toHaveText(["1", "2", "3", "4", "5"]);
	await steps.getByRole("button", { name: "Child or baby CPR" }).click();
	await expect(app.text(/about 4\scm deep/)).toBeVisible();
	await app.tap("Back");
	await expect(app.role("heading", "Choking").first()).toBeInViewport();
	await expect(steps).toBeInViewport();
});

test("the help box shows only the levels that a topic has", async ({ app }) => {
	const levels = app.role("heading", /^(Call for rescue now|End the trip and get medical care)$/);
	await openGuide(app);
	for (const [title, shown] of [
		["Burns", [/rescue/, /End the trip/]],
		["Blisters", [/End the trip/]],
		["Seizure", [/rescue/]],
	]) {
		await app.type("Search first aid", title);
		await app.tap(new RegExp(`^${title} .`));
		await expect(levels).toHaveText(shown);
		await app.tap("Back");
	}
});

test("search knows everyday words in three languages, and suggests where to start", async ({ app }) => {
	const best = app.button(/\.$/).first();
	await openGuide(app);
	for (const [words, title] of [
		["brulure", "Burns"],
		["oeil", "Eye injury"],
		["bee", "Insect stings"],
		["EPIPEN", "Allergic reaction"],
		["maringouin", "Insect stings"],
		["twisted ankle", "Sprains"],
		["picadura de arana", "Insect stings"],
		["xylophone", "Check the person"],
	]) {
		await app.type("Search first aid", words);
		await expect(best).toContainText(title);
	}
	await expect(app.role("heading", "Where to start")).toBeVisible();
	await app.tap("Clear search");
	await app.tap("Not sure? Start here");
	await expect(app.role("heading", "Check the person and get help")).toBeVisible();
});

test("Call for help dials, names the camp and reads out the position on request", async ({ app }) => {
	await openGuide(app, "seed=camp&location=-33.8568,151.2153");
	await find(app, "axe", "Severe bleeding");
	await app.tap("Call for help");
	await expect(app.text("United States")).toBeVisible();
	await expect(app.text("Lake of Two Rivers")).toBeVisible();
	await expect(app.text("007B")).toBeVisible();
	await expect(app.text("Latitude")).toBeHidden();

	for (const [button, handed] of [
		["Call 911", "911"],
		["Call 1-800-222-1222 Poison advice", "18002221222"],
	]) {
		await app.tap(button);
		await expect(app.text(handed)).toBeVisible();
		await app.tap("Done");
	}

	await app.tap("Show my coordinates");
	await expect(app.text("33.8568° south")).toBeVisible();
	await expect(app.text("151.2153° east")).toBeVisible();
	await app.page.clock.fastForward("10:30");
	await expect(app.text(/^From GPS, 10 min ago/)).toBeVisible();
	await app.tap("Send");
	await expect(app.text(/^I need help\..*: -33\.85680, 151\.21530$/)).toBeVisible();
});

test("a trip that is over or still to come is not offered as where you are", async ({ app }) => {
	await openCall(app, "seed=demo");
	await expect(app.button("Show my coordinates")).toBeVisible();
	await expect(app.text("Campground")).toBeHidden();
});

test("a chosen country holds until the app is restarted", async ({ app }) => {
	await openCall(app);
	await app.tap("United States. Change country");
	await app.type("Search countries", "atlantis");
	await expect(app.text(/^No country matches/)).toBeVisible();
	await app.type("Search countries", "austral");
	await app.role("radio", "Australia 000").click();
	await expect(app.button("Call 000")).toBeVisible();
	await app.tap("Back");
	await app.tap("Call for help");
	await expect(app.button("Call 000")).toBeVisible();
	await app.restart();
	await app.tab("First Aid");
	await app.tap("Call for help");
	await expect(app.button("Call 911")).toBeVisible();
});

test("refused location says what to do", async ({ app }) => {
	await openCall(app, "location=denied");
	await app.tap("Show my coordinates");
	await expect(app.role("alert")).toContainText("describe landmarks");
	await expect(app.button("Open system settings")).toBeVisible();
});

test("an old position is marked as old, during the search and after it", async ({ app }) => {
	const warning = app.text(/^Last known position, 2 h ago/);
	await openCall(app, "location=timeout");
	await app.tap("Show my coordinates");
	await expect(warning).toBeVisible();
	await app.page.clock.fastForward(31_000);
	await expect(app.role("alert")).toContainText("No GPS fix");
	await expect(warning).toBeVisible();
});

test.describe("on a phone with no region", () => {
	test.use({ locale: "en" });
	test("112 is offered with a caution", async ({ app }) => {
		await openCall(app);
		await expect(app.button("Call 112")).toBeVisible();
		await expect(app.text(/but not all/)).toBeVisible();
	});
});

test.describe("on a small phone in French", () => {
	test.use({ locale: "fr-CA", viewport: { width: 320, height: 640 } });

	test("the first emergencies show without scrolling, and all fit one screen", async ({ app }) => {
		await app.open();
		await app.tab("Secourisme");
		for (const name of ["RCP adulte", "Hémorragie", "Crise d’asthme"]) {
			await expect(app.button(name)).toBeInViewport({ ratio: 1 });
		}
		await app.button("RCP adulte").evaluate((tile) => tile.scrollIntoView());
		await expect(app.button("Intoxication")).toBeInViewport({ ratio: 1 });
	});

	test("every topic shows every one of its lines", async ({ app }) => {
		test.slow();
		await app.open();
		await app.tab("Secourisme");
		for (const { title, summary, signs, procedures, avoid, seekHelp } of loadTopics()) {
			await app.type("Chercher dans les premiers secours", title.fr);
			await app.text(summary.fr).click();
			await app.role("heading", "Quand demander de l’aide").waitFor();
			const page = await app.page.locator("#root").innerText();
			const lines = textsIn([title, signs, procedures, avoid, seekHelp]).map(({ text }) => inUnits(text.fr, "metric"));
			expect(lines.filter((line) => !page.includes(line))).toEqual([]);
			await app.tap("Retour");
		}
	});
});
