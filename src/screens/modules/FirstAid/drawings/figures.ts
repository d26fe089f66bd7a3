import type { FigureName } from "../../../../domain/firstAid/topic";

export const FIGURE_SIZE = { width: 300, height: 150 };

/** "casualty" and "helper" are the two people; "action" marks the spot and the movement; "paper" is the ground. */
export type Ink = "casualty" | "helper" | "action" | "paper";

/** A path drawn with a round pen of that width, or filled where there is no width. */
type Mark = { ink: Ink; path: string; width?: number };

const pen = (ink: Ink, width: number, path: string): Mark[] => [{ ink, path, width }];
const fill = (ink: Ink, path: string): Mark[] => [{ ink, path }];
const disc = (ink: Ink, x: number, y: number, r: number): Mark[] =>
	fill(ink, `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`);

/** A stroke with a margin of paper, which sets it in front of what is already drawn. */
const over = (ink: Ink, width: number, path: string): Mark[] => [
	...pen("paper", width + 4, path),
	...pen(ink, width, path),
];

const spot = (x: number, y: number): Mark[] => [...disc("paper", x, y, 10), ...disc("action", x, y, 8)];

/** The casualty from the front, at the right of a figure, to show where the hands go. */
const FRONT_VIEW = [
	disc("casualty", 252, 27, 14),
	fill("casualty", "M232 45h40v52l3 41h-46l3-41z"),
	pen("casualty", 12, "M218 112l3-48q1-13 14-13h34q13 0 14 13l3 48"),
	disc("paper", 252, 113, 2),
].flat();

export const FIGURE_MARKS: Record<FigureName, Mark[]> = {
	chestPushes: [
		disc("helper", 57, 25, 12),
		pen("helper", 25, "M80 45L118 66"),
		pen("helper", 17, "M122 68L116 119h44"),
		over("casualty", 25, "M60 126h48"),
		pen("casualty", 16, "M108 130h76"),
		pen("casualty", 10, "M188 133l3-16"),
		disc("casualty", 31, 125, 13),
		over("helper", 11, "M74 60V105"),
		pen("helper", 11, "M74 44V70"),
		pen("helper", 7, "M77 108H63"),
		pen("action", 4, "M48 62v36m-8-9l8 9l8-9"),
		FRONT_VIEW,
		spot(252, 72),
	].flat(),
	babyChestPushes: [
		pen("helper", 24, "M92 160L116 100L126 78M208 160L184 100L174 78"),
		over("casualty", 44, "M150 72v32"),
		over("casualty", 13, "M134 57L112 52L104 34M166 57L188 52L196 34"),
		pen("casualty", 44, "M150 72v32"),
		pen("casualty", 15, "M139 114L131 130L137 144M161 114L169 130L163 144"),
		disc("casualty", 150, 27, 20),
		disc("action", 150, 75, 13),
		over("helper", 9, "M120 101Q138 98 144 78M180 101Q162 98 156 78"),
		pen("helper", 22, "M108 120L117 97M192 120L183 97"),
	].flat(),
	bellyThrusts: [
		disc("helper", 123, 19, 11),
		pen("helper", 23, "M130 45L138 80"),
		pen("helper", 14, "M135 84L128 112L131 138M141 84L152 112L168 137"),
		over("casualty", 24, "M90 52L109 84"),
		pen("casualty", 15, "M110 86L102 112L104 138"),
		pen("casualty", 9, "M84 52L66 66L58 50"),
		disc("casualty", 73, 29, 12),
		over("helper", 10, "M124 54L116 70L93 75"),
		pen("helper", 10, "M129 44L122 58"),
		disc("helper", 91, 75, 7),
		pen("action", 4, "M44 100q26 4 36-14m-11 2l11-2l3 11"),
		FRONT_VIEW,
		spot(252, 100),
	].flat(),
	babyBackBlows: [
		disc("helper", 207, 19, 14),
		pen("helper", 32, "M221 52L230 104"),
		pen("helper", 22, "M228 110L140 126L144 165"),
		over("helper", 12, "M208 68L194 86L112 108L96 106"),
		pen("helper", 12, "M218 52L206 71"),
		over("casualty", 23, "M129 85L165 75"),
		pen("casualty", 10, "M168 76L176 96L193 98M131 90L133 114"),
		disc("casualty", 103, 87, 13),
		pen("helper", 11, "M214 45L178 44L150 29"),
		pen("helper", 8, "M150 30L132 26"),
		pen("action", 4, "M132 41v25m-8-9l8 9l8-9"),
		disc("action", 133, 77, 5),
	].flat(),
	recoveryPosition: [
		pen("helper", 1.5, "M26 12H274q14 0 14 14v98q0 14-14 14H26q-14 0-14-14V26q0-14 14-14"),
		pen("casualty", 0.75, [44, 74, 104, 134, 164, 194, 224, 254].map((x) => `M${x} 19v112`).join("")),
		over("casualty", 12, "M96 70L82 108L44 118"),
		pen("casualty", 19, "M160 48L214 46L262 38"),
		pen("casualty", 11, "M266 36l9 15"),
		pen("casualty", 34, "M96 56L158 50"),
		pen("paper", 25, "M164 66L168 104"),
		pen("casualty", 21, "M161 52L168 104L218 98"),
		pen("casualty", 11, "M223 95l7 19"),
		pen("paper", 16, "M106 62L112 90L56 80"),
		pen("casualty", 12, "M102 46L112 90L56 80"),
		disc("paper", 58, 62, 18),
		disc("casualty", 58, 62, 16),
	].flat(),
	tourniquet: [
		fill("action", "M30 100C6 84 10 66 22 66q6 0 8 6q2-6 8-6c12 0 16 18-8 34"),
		fill("casualty", "M62 56Q130 54 232 70L248 68h16v30h-16L232 96Q130 112 62 110z"),
		pen("casualty", 6.5, "M262 71.3h19M262 79.1h24M262 86.9h22M262 94.7h16"),
		pen("casualty", 8, "M242 73L252 61l11-4"),
		fill("action", "M176 68q10 12 3 28q-12-12-3-28M180 110c-3 5-6 8-6 11a6 6 0 0 0 12 0c0-3-3-6-6-11"),
		fill("helper", "M106 55h28v56h-28z"),
		over("helper", 7, "M96 118L144 48"),
		disc("paper", 120, 83, 10),
		disc("helper", 120, 83, 8),
		pen("action", 4, "M98 36q24-20 50-2m-3-11l3 11l-12 1"),
		pen("helper", 2, "M136 130v10m0-5h36m0-5v10"),
	].flat(),
	tickRemoval: [
		fill("casualty", "M0 120H112q26 0 38-5q12 5 38 5H300v30H0z"),
		pen("helper", 3, "M138 90l-14 4l-4 9M135 82l-17-1l-7 7M134 73l-15-6l-9 3M136 63l-11-11l-9-1"),
		pen("helper", 3, "M162 90l14 4l4 9M165 82l17-1l7 7M166 73l15-6l9 3M164 63l11-11l9-1"),
		fill("helper", "M150 46c-24 0-22 42-6 52h12c16-10 18-52-6-52"),
		pen("helper", 11, "M150 96v6"),
		pen("helper", 5, "M150 100v22"),
		pen("paper", 4, "M141 110L286 66l2 10L141 114z"),
		fill("action", "M141 109L284 58l4 10L176 101L286 76l2 10L141 114z"),
		pen("action", 9, "M285 63l2 18"),
		pen("action", 4, "M150 36V10m-8 9l8-9l8 9"),
	].flat(),
	injector: [
		fill("casualty", "M139 0h68l2 12h-72z"),
		fill(
			"casualty",
			"M137 15h72q5 16 5 27q0 44-8 80q3 14 1 28h-25q-2-14-1-28q-6-40-8-74q-2 34-8 74q1 14-1 28h-25q-2-14 1-28q-8-36-8-80q0-11 5-27",
		),
		pen("paper", 1.5, "M173 15v22M152 15q0 14-18 16M194 15q0 14 18 16M147 123q5 4 11 0M188 123q5 4 11 0"),
		pen("action", 9, "M116 78h14"),
		pen("helper", 13, "M62 78h52"),
		pen("helper", 19, "M84 90L60 160"),
		over("helper", 6, "M75 70v16M83 68v18M91 68v18M99 70v16"),
		pen("action", 4, "M72 46h44m-9-8l9 8l-9 8"),
	].flat(),
};
