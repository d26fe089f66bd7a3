import type { ComponentType, ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export type PagerProps = {
	/** One keyed View for each page. */
	children: ReactElement[];
	initialPage?: number;
	onPageChange(page: number): void;
	/** Must give the pager its size. */
	style: StyleProp<ViewStyle>;
};

/** Pages that are swiped sideways. */
export type Pager = ComponentType<PagerProps>;
