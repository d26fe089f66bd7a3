import type { ReactNode } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";
import { layout } from "../../theme";

/** A screen's scrolling column of cards. */
export default function ScrollPage({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
	return (
		<ScrollView
			keyboardShouldPersistTaps="handled"
			{...props}
			contentContainerStyle={[layout.page, contentContainerStyle]}
		/>
	);
}
