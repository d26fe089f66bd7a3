import type { Vector } from "../../sky";
import { middleOf, separation, towards } from "../../sky/vectors";
import { mayShow, project, type Lens } from "../lens";
import { polygon } from "./paths";

type Shape = { corners: Vector[]; middle: Vector; spread: number };
type Corner = [azimuth: number, altitude: number];

/** Half of a fir one unit tall, from its foot to below its tip. */
const FIR: Corner[] = [
	[0.3, 0],
	[0.13, 0.36],
	[0.22, 0.34],
	[0.07, 0.68],
	[0.14, 0.66],
];

/** Evenly scattered numbers from 0 to 1, the same on every run. */
function scatter(index: number): number {
	return (index * 0.618034) % 1;
}

function shapeOf(outline: Corner[]): Shape {
	const corners = outline.map(([azimuth, altitude]) => towards({ azimuth, altitude }));
	const middle = middleOf(corners);
	return { corners, middle, spread: Math.max(...corners.map((corner) => separation(corner, middle))) };
}

function hill(index: number): Shape {
	const middle = index * 22.5 + 10 * scatter(index);
	const halfWidth = 15 + 8 * scatter(index * 3);
	const height = 1.2 + 2 * scatter(index * 7);
	const crest = Array.from({ length: 15 }, (_, step): Corner => {
		const along = step / 7 - 1;
		return [middle + along * halfWidth, (height * (1 + Math.cos(along * Math.PI))) / 2];
	});
	const foot = [0.66, 0.33, 0, -0.33, -0.66].map((along): Corner => [middle + along * halfWidth, 0]);
	return shapeOf([...crest, ...foot]);
}

/** Firs stand in threes, clear of the compass points. */
function fir(index: number): Shape {
	const stand = Math.floor(index / 3);
	const azimuth = stand * 22.5 + 6 + 7 * scatter(stand) + (index % 3) * 1.7;
	const height = 2.2 + 2.2 * scatter(index);
	const side = (sign: number): Corner[] => FIR.map(([out, up]) => [azimuth + sign * out * height, up * height]);
	return shapeOf([...side(-1), [azimuth, height], ...side(1).reverse()]);
}

function pathOf(lens: Lens, shapes: Shape[]): string {
	return shapes
		.filter(({ middle, spread }) => mayShow(lens, middle, spread))
		.map(({ corners }) => polygon(corners.map((corner) => project(lens, corner))))
		.join("");
}

let skyline: { hills: Shape[]; firs: Shape[] } | undefined;

/** Low hills and firs that stand on the horizon, so that up and down read at a glance. */
export function skylinePaths(lens: Lens): { hills: string; firs: string } {
	skyline ??= {
		hills: Array.from({ length: 16 }, (_, index) => hill(index)),
		firs: Array.from({ length: 48 }, (_, index) => fir(index)),
	};
	return { hills: pathOf(lens, skyline.hills), firs: pathOf(lens, skyline.firs) };
}
