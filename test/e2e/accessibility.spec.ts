import axe from "axe-core";
import { THEMES } from "../../src/domain/records/settings";
import { SCENES } from "../scenes";
import { stage, VIEWS } from "../scenes/views";
import { expect, test } from "./fixtures";

for (const theme of THEMES) {
	test.describe(`axe in ${theme}`, () => {
		test.use({ locale: VIEWS[theme].locale });
		for (const scene of SCENES) {
			test(scene.name, async ({ app, page }) => {
				await stage(app, scene, VIEWS[theme]);
				await page.evaluate(axe.source);
				const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ["violations"] }));
				const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
				expect(
					serious.flatMap(({ id, nodes }) =>
						nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
					),
				).toEqual([]);
			});
		}
	});
}
