import { inUnits } from "../../../src/domain/measures";

test("each measure keeps the chosen side", () => {
	const text = "Push [5 cm|2 in] deep, in water at [37–39 °C|99–102 °F].";
	expect(inUnits(text, "metric")).toBe("Push 5 cm deep, in water at 37–39 °C.");
	expect(inUnits(text, "imperial")).toBe("Push 2 in deep, in water at 99–102 °F.");
});

test.each(["", "30 pushes", "[5 cm]", "[|2 in]", "a|b", "[a|b|c]"])("%j holds no measure and is unchanged", (text) => {
	expect(inUnits(text, "metric")).toBe(text);
	expect(inUnits(text, "imperial")).toBe(text);
});
