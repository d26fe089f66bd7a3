import { act, render, screen } from "@testing-library/react-native";
import PagerView from "react-native-pager-view";
import { loadPictures, loadSpecies } from "../../src/content/fieldGuide";
import { PICTURE_KINDS } from "../../src/domain/fieldGuide/pictures";
import Picture from "../../src/screens/modules/FieldGuide/components/Picture";
import { openApp, pass, tap, type } from "./openApp";

test("a species is found, swiped through and followed to its look-alike", async () => {
	await openApp({ premium: true });
	await tap("Field Guide");
	await type("Search species", "grizzli");
	await pass();
	await tap(/^Brown bear/);
	expect(screen.getByText("ncbi:9644")).toBeOnTheScreen();

	const pager = () => screen.UNSAFE_getByType(PagerView);
	await act(async () => pager().props.onPageSelected({ nativeEvent: { position: 1 } }));
	expect(screen.getByText(/Ruler marks are 1\sinch apart/)).toBeOnTheScreen();
	await tap("Features", "radio");
	expect(screen.queryByText(/Ruler marks/)).toBeNull();
	await tap("In the field", "radio");
	expect(pager().props.initialPage).toBe(1);

	await tap(/^American black bear/);
	expect(screen.getByText("ncbi:9643")).toBeOnTheScreen();
});

// On a phone, react-native-svg reads colours, offsets and transforms itself, and only logs those that it cannot.
test("every shape of every picture becomes a native view, without complaint", () => {
	const complaints = ["warn", "error"].map((level) => jest.spyOn(console, level));
	for (const species of loadSpecies()) {
		for (const kind of PICTURE_KINDS) {
			render(<Picture species={{ ...species, features: [] }} kind={kind} />);
			const [drawing] = [screen.toJSON()].flat();
			const views = JSON.stringify(drawing).match(/"type":"RNSVG(Path|Circle|Ellipse|Rect|Line|Use)"/g);
			expect(views).toHaveLength(loadPictures(species)[kind].match(/<(path|circle|ellipse|rect|line|use) /g).length);
			screen.unmount();
		}
	}
	for (const spy of complaints) expect(spy).not.toHaveBeenCalled();
});
