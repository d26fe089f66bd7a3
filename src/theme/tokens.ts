import type { TextStyle, ViewStyle } from "react-native";

export const space = { xs: 4, sm: 8, row: 12, md: 16, lg: 24, xl: 32 } as const;
export const radius = { field: 12, card: 16, sheet: 20, round: 999 } as const;
export const TOUCH_SIZE = 44;
export const COLUMN_WIDTH = 640;

export const fonts = {
	display: "Fraunces_700Bold",
	strong: "Figtree_600SemiBold",
	regular: "Figtree_400Regular",
	italic: "Figtree_400Regular_Italic",
} as const;

export const typeScale = {
	hero: { fontFamily: fonts.display, fontSize: 34, lineHeight: 42 },
	title: { fontFamily: fonts.display, fontSize: 28, lineHeight: 35 },
	subtitle: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28 },
	heading: { fontFamily: fonts.strong, fontSize: 20, lineHeight: 26 },
	strong: { fontFamily: fonts.strong, fontSize: 17, lineHeight: 22 },
	body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
	small: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
	smallStrong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 20 },
	italic: { fontFamily: fonts.italic, fontSize: 15, lineHeight: 20 },
	caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17 },
	captionStrong: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 17 },
	label: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 17, letterSpacing: 0.5, textTransform: "uppercase" },
	tiny: { fontFamily: fonts.strong, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typeScale;

const column = { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" } satisfies ViewStyle;

export const layout = {
	fill: { flex: 1, minWidth: 0 },
	shrink: { flexShrink: 1, minWidth: 0 },
	column,
	/** A scrolling page's content. */
	page: { ...column, flexGrow: 1, padding: space.md, gap: space.row },
	/** A list's content. Rows space themselves with `listRow`. */
	list: { ...column, flexGrow: 1, paddingHorizontal: space.md, paddingBottom: space.md },
	listRow: { marginBottom: space.sm },
	row: { flexDirection: "row", alignItems: "center", gap: space.sm },
	spread: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: space.sm },
	wrap: { flexDirection: "row", alignItems: "center", flexWrap: "wrap", columnGap: space.sm },
	stack: { gap: space.sm },
	center: { alignItems: "center", justifyContent: "center" },
} satisfies Record<string, ViewStyle>;
