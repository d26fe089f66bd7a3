export type Size = { width: number; height: number };

/** The long edge of each stored copy of a photo, in pixels. */
export const LONG_EDGES = { full: 2048, thumbnail: 640 } as const;
export type PhotoCopy = keyof typeof LONG_EDGES;

/** The same shape with a long edge of at most `longEdge`. A smaller picture is never enlarged. */
export function fitWithin({ width, height }: Size, longEdge: number): Size {
	const scale = Math.min(1, longEdge / Math.max(width, height));
	return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
