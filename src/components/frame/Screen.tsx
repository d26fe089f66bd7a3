import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout, usePalette } from "../../theme";
import NoticeBar from "./NoticeBar";
import StorageBanner from "./StorageBanner";
import { useKeyboardIsUp } from "./useKeyboardIsUp";

type Props = {
	header?: ReactNode;
	/** Pinned above the tab bar and the keyboard. */ footer?: ReactNode;
	children: ReactNode;
};

/** A route's page, clear of the phone's sides and home bar. The header keeps clear of the status bar. */
export default function Screen({ header, footer, children }: Props): ReactNode {
	const { left, right, bottom } = useSafeAreaInsets();
	const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
	const aboveKeyboard = useKeyboardIsUp();
	const frame = {
		backgroundColor: usePalette().page,
		paddingLeft: left,
		paddingRight: right,
		paddingBottom: aboveTabs || aboveKeyboard ? 0 : bottom,
	};
	return (
		<View style={[layout.fill, frame]}>
			{header}
			<View style={layout.fill}>
				{children}
				<NoticeBar />
			</View>
			<View style={layout.column}>
				<StorageBanner />
				{footer}
			</View>
		</View>
	);
}
