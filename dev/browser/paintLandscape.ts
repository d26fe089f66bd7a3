import { daysBetween } from "../../src/domain/calendar";
import { times } from "../../src/domain/lists";
import { diceFor, type Dice } from "../../src/domain/notebook/dice";
import type { Size } from "../../src/domain/notebook/photoSize";

const [WIDTH, HEIGHT] = [1600, 1200];

type Light = { sky: [string, string, string]; sun: string; rock: string; forest: string; tent: string; night?: true };

const LIGHTS: Light[] = [
	{ sky: ["#35508F", "#E58F7A", "#FFD9A0"], sun: "#FFF3D0", rock: "#54467A", forest: "#171A2E", tent: "#F2A03D" },
	{ sky: ["#2C79C4", "#8CC4EA", "#E6F3F5"], sun: "#FFFFFF", rock: "#3F6888", forest: "#12352A", tent: "#EE6A2C" },
	{
		sky: ["#060A22", "#1A2A5C", "#3F7088"],
		sun: "#F4EFD8",
		rock: "#16224A",
		forest: "#050916",
		tent: "#FFC25E",
		night: true,
	},
	{ sky: ["#5FA3AE", "#D5DDBE", "#FFE7AE"], sun: "#FFFBEA", rock: "#47756F", forest: "#13302A", tent: "#D9482B" },
	{ sky: ["#6D83C4", "#D6B6D8", "#FFE1D6"], sun: "#FFFFFF", rock: "#5F6AA3", forest: "#1B2440", tent: "#F0B23F" },
	{ sky: ["#8C3F4E", "#EE8446", "#FFD27A"], sun: "#FFF1C2", rock: "#7A3B45", forest: "#26141C", tent: "#F6D9A0" },
];

type Easel = { pen: CanvasRenderingContext2D; dice: Dice; light: Light; shore: number };

function fade({ pen }: Easel, top: number, bottom: number, colors: string[]): CanvasGradient {
	const gradient = pen.createLinearGradient(0, top, 0, bottom);
	colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
	return gradient;
}

function fill({ pen }: Easel, outline: string, style: string | CanvasGradient): void {
	pen.fillStyle = style;
	pen.fill(new Path2D(outline));
}

/** A soft patch of an #RRGGBBAA colour. */
function glow({ pen }: Easel, x: number, y: number, across: number, up: number, color: string): void {
	const gradient = pen.createRadialGradient(0, 0, 0, 0, 0, 1);
	gradient.addColorStop(0, color);
	gradient.addColorStop(1, `${color.slice(0, 7)}00`);
	pen.save();
	pen.transform(across, 0, 0, up, x, y);
	pen.fillStyle = gradient;
	pen.fillRect(-1, -1, 2, 2);
	pen.restore();
}

function spruce({ between }: Dice, x: number, y: number, height: number): string {
	const boughs = Math.max(4, Math.round(height / 22));
	const side = (way: number): string[] =>
		times(boughs, (index) => {
			const depth = (index + 1) / boughs;
			const reach = way * height * 0.17 * depth * between(0.65, 1.15);
			const level = y - height * (1 - depth * 0.94);
			return [`${x + reach} ${level + between(0, height / 50)}`, `${x + reach * 0.3} ${level - height / 90}`];
		}).flat();
	return `M${[`${x} ${y - height}`, ...side(1), `${x} ${y + height / 4}`, ...side(-1).reverse()].join("L")}Z`;
}

function paintSky(easel: Easel): void {
	const { dice, light, shore } = easel;
	const { between } = dice;
	fill(easel, `M0 0H${WIDTH}V${HEIGHT}H0Z`, fade(easel, 0, shore - 140, light.sky));
	for (let star = 0; light.night && star < 420; star++) {
		const size = between(1.1, 2) ** 2;
		glow(easel, between(0, WIDTH), between(0, shore), size, size, "#FFFFFFFF");
	}
	const [x, y, radius] = [between(450, 1150), between(190, 320), light.night ? 34 : 46];
	glow(easel, x, y, 460, 400, `${light.sun}${light.night ? "38" : "A0"}`);
	fill(easel, `M${x} ${y - radius}a${radius} ${radius} 0 1 0 .1 0Z`, light.sun);
	for (let cloud = 0; !light.night && cloud < 36; cloud++)
		glow(easel, between(0, WIDTH), between(40, 400), between(120, 380), between(8, 30), `${light.sky[2]}70`);
}

function paintRanges(easel: Easel): void {
	const { dice, light, shore } = easel;
	const relief = dice.between(0.75, 1.1);
	for (const [rise, haze] of [
		[330, "80"],
		[220, "48"],
		[110, "14"],
	] as const) {
		let heights = times(7, (at) => rise * relief * dice.between(0.6, 0.95) * (at % 2 ? 1.4 : 0.9));
		for (let rough = rise / 8; heights.length < 300; rough *= 0.55) {
			heights = heights.flatMap((here, at, all) =>
				at === 0 ? here : [(all[at - 1]! + here) / 2 + dice.between(-rough, rough), here],
			);
		}
		const crest = heights.map((height, at) => `L${(at * WIDTH) / (heights.length - 1)} ${shore - height}`);
		const range = `M0 ${shore}${crest.join("")}V${shore}Z`;
		fill(easel, range, light.rock);
		fill(easel, range, fade(easel, shore - rise, shore + 120, [light.sky[1] + haze, `${light.sky[2]}D0`]));
	}
	for (let x = 0; x < WIDTH; x += dice.between(4, 12))
		fill(easel, spruce(dice, x, shore, dice.between(26, 56) + 16 * Math.sin(x / 170)), `${light.forest}D8`);
}

function paintLake(easel: Easel): void {
	const { pen, dice, light, shore } = easel;
	pen.save();
	pen.clip(new Path2D(`M0 ${shore}H${WIDTH}V${HEIGHT}H0Z`));
	pen.transform(1, 0, 0, -1, 0, 2 * shore);
	pen.drawImage(pen.canvas, 0, 0, WIDTH, HEIGHT);
	pen.restore();
	const depth = fade(easel, shore, HEIGHT, [`${light.sky[1]}48`, `${light.sky[0]}A0`]);
	fill(easel, `M0 ${shore}H${WIDTH}V${HEIGHT}H0Z`, depth);
	for (let ripple = 0; ripple < 170; ripple++) {
		const near = dice.between(0, 1) ** 2;
		const y = shore + near * (HEIGHT - shore);
		glow(easel, dice.between(0, WIDTH), y, dice.between(50, 220), 1.5 + near * 3, `${light.sky[2]}58`);
	}
}

/** The near bank, on the left or the right, with a tent on it or a canoe off it. */
function paintCamp(easel: Easel): void {
	const { pen, dice, light } = easel;
	if (dice.oneOf([true, false])) pen.transform(-1, 0, 0, 1, WIDTH, 0);
	fill(easel, "M0 1000Q330 985 640 1040T1180 1200H0Z", light.forest);
	for (const [x, height] of [
		[30, 820],
		[150, 640],
		[265, 430],
	] as const)
		fill(easel, spruce(dice, x + dice.between(-30, 30), 1030, height * dice.between(0.8, 1.1)), light.forest);
	if (light.night || dice.oneOf([true, true, false])) {
		glow(easel, 520, 1060, 320, 90, `${light.tent}50`);
		fill(easel, "M370 1062Q410 905 520 902T690 1072Q520 1090 370 1062Z", light.tent);
		fill(easel, "M520 902Q632 900 690 1072L590 1080Q580 950 520 902Z", "#00000038");
		fill(easel, "M430 1070Q445 965 492 958T545 1079Z", light.night ? light.sun : `${light.forest}C0`);
	} else {
		fill(easel, "M860 905q150 26 300 0q-8 40-50 42H910q-42-2-50-42Z", "#B8372A");
		fill(easel, "M880 975q130-14 260 0l-30-27H910Z", "#B8372A48");
		fill(easel, "M1062 916l6-52q12-8 24 0l6 49ZM1080 833a13 13 0 1 0 .1 0ZM1050 850l5-2 62 112-11 5Z", light.forest);
	}
}

/** A mountain lake for a sample photo's name, as a JPEG data address. An entry's photos each have their own light. */
export function paintLandscape(name: string, size: Size): string {
	const [, day = "1970-01-01", number = 0] = /^sample-(.{10})-(\d+)/.exec(name) ?? [];
	const light = LIGHTS[(daysBetween("1970-01-01", day) + Number(number)) % LIGHTS.length]!;
	const pen = Object.assign(document.createElement("canvas"), size).getContext("2d", { willReadFrequently: true })!;
	const dice = diceFor(name);
	const easel = { pen, dice, light, shore: dice.oneOf([700, 740, 780]) };
	pen.scale(size.width / WIDTH, size.height / HEIGHT);
	for (const paint of [paintSky, paintRanges, paintLake, paintCamp]) paint(easel);
	return pen.canvas.toDataURL("image/jpeg", 0.85);
}
