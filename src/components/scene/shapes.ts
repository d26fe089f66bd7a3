import { times } from "../../domain/lists";

/** A three-tiered fir standing on (x, y). */
export function fir(x: number, y: number, height: number): string {
	const tier = (top: number, bottom: number, half: number): string =>
		`M${x} ${y - height * top}L${x + height * half} ${y - height * bottom}H${x - height * half}Z`;
	return tier(1, 0.64, 0.16) + tier(0.8, 0.38, 0.23) + tier(0.58, 0.1, 0.3) + tier(0.9, -0.04, 0.035);
}

/** Dots spread evenly over a box with no visible pattern, as one path to stroke with round caps. */
export function scatter(count: number, width: number, height: number, offset = 0): string {
	return times(count, (index) => {
		const step = index + offset;
		const x = (step * 0.7549 + 0.06 * Math.sin(step * 12.9) + 1) % 1;
		const y = (step * 0.5698 + 0.09 * Math.sin(step * 7.3) + 1) % 1;
		return `M${Math.round(x * width)} ${Math.round(y * height)}h.01`;
	}).join("");
}
