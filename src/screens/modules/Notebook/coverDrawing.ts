import { fir } from "../../../components/scene/shapes";
import { diceFor, type Dice } from "../../../domain/notebook/dice";
import { palettes, type Scenery } from "../../../theme";

/** A square crop shows the middle half of the width, so the tent and the sun keep to it. */
export const COVER = { width: 480, height: 240 };
export const SHORE = 156;

const day = (skyTop: string, skyBottom: string, ridges: Scenery["ridges"], tent: string): Scenery => ({
	skyTop,
	skyBottom,
	ridges,
	tent,
	orb: "#FFF8E6",
	starry: false,
});

const SCENERIES: Scenery[] = [
	...Object.values(palettes).map(({ scene }) => scene),
	day("#BFE0DA", "#F6F0CF", ["#93B8A6", "#5E9379", "#38705A", "#1A4235"], "#D9502F"),
	day("#8E86BE", "#F6C3AE", ["#9B80A8", "#6E5F92", "#484274", "#262446"], "#F5B94F"),
	day("#F7D9A6", "#EE9B66", ["#C9775A", "#9E5443", "#6F3A35", "#3B2226"], "#F7DFA8"),
	day("#F3D5D8", "#FCEBD8", ["#B9A9BE", "#8391A8", "#4F6B80", "#263F4F"], "#E4603C"),
];

type CoverDrawing = {
	scenery: Scenery;
	mirrored: boolean;
	lake: boolean;
	orb: { cx: number; cy: number };
	tentX: number;
} & Record<"peaks" | "shade" | "hills" | "farFirs" | "nearFirs", string>;

function mountains({ between }: Dice): Pick<CoverDrawing, "peaks" | "shade"> {
	const [spacing, rise] = [between(70, 130), between(52, 88)];
	let [peaks, shade] = ["", ""];
	for (let x = between(-60, 0); x < COVER.width + spacing; x += spacing * between(0.8, 1.2)) {
		const height = rise * between(0.65, 1.1);
		const flank = `M${x} ${SHORE - height}l${spacing} ${height}`;
		peaks += `${flank}h${-2 * spacing}Z`;
		shade += `${flank}H${x + 14}l-20 ${-height * 0.45} 10 ${-height * 0.2}Z`;
	}
	return { peaks, shade };
}

/** A campsite of its own for each seed: the light, the skyline, the trees and whether there is a lake. */
export function coverDrawing(seed: string): CoverDrawing {
	const dice = diceFor(seed);
	const { between, oneOf } = dice;
	const firs = (spots: number[], y: number, height: number): string =>
		spots.map((x) => fir(Math.round(x + between(-8, 8)), y, Math.round(height * between(0.65, 1.15)))).join("");
	return {
		scenery: oneOf(SCENERIES),
		mirrored: oneOf([true, false]),
		lake: oneOf([true, true, false]),
		orb: { cx: between(210, 320), cy: between(52, 76) },
		tentX: between(215, 250),
		...mountains(dice),
		hills: `M${between(-150, 0)} 142q80 ${-between(14, 26)} 160 0t160 0 160 0 160 0V${SHORE + 1}H0Z`,
		farFirs: firs([30, 48, 180, 292, 310, 326, 346, 420], SHORE + 1, 24),
		nearFirs: firs([20, 62, 104, 138], 214, 100) + firs([168, 352, 400, 448], 218, 66),
	};
}
