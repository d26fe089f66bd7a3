import type { ReactNode } from "react";
import PagerView from "react-native-pager-view";
import type { PagerProps } from "../services/pager";

export default function DevicePager({ onPageChange, ...props }: PagerProps): ReactNode {
	return <PagerView {...props} onPageSelected={(event) => onPageChange(event.nativeEvent.position)} />;
}
