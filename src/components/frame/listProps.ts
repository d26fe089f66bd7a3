import { layout } from "../../theme";

/** For every FlatList and SectionList. Rows are drawn a screen ahead, so a long list costs no more than a short one. */
export const listProps = {
	contentContainerStyle: layout.list,
	keyboardShouldPersistTaps: "handled",
	windowSize: 5,
} as const;
