export const PICTURE_SIZE = { width: 800, height: 600 };

/** The pictures are drawn for this paper, so it is their ground in every theme. */
export const PAPER = "#FBF7EA";

/** The plate shows the features. The field picture shows a track, a flight outline, a fruit or the like. */
export const PICTURE_KINDS = ["plate", "field"] as const;
export type PictureKind = (typeof PICTURE_KINDS)[number];

/** SVG text. */
export type Pictures = Record<PictureKind, string>;

/** Where pictures share a document, an id finds its first bearer, which may be in another picture or a hidden one. */
export function withIdPrefix(svg: string, prefix: string): string {
	return svg.replace(/ id=['"]|href=['"]#|url\(#/g, (opening) => opening + prefix);
}
