declare module "magvar" {
	/** Degrees by which magnetic north lies east of true north. */
	export function magvar(latitude: number, longitude: number, kilometresUp: number, decimalYear: number): number;
	export const MODEL_EPOCH: number;
	export const MODEL_VALID_UNTIL: number;
}
