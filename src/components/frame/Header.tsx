import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "../../theme";
import IconButton from "../IconButton";
import TitleRow from "./TitleRow";

const DOUBLE_TAP_MS = 300;

type Props = { title: string; /** A form closes; other screens go back. */ closes?: boolean; right?: ReactNode };

export default function Header({ title, closes, right }: Props): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const navigation = useNavigation();
	const paddingTop = useSafeAreaInsets().top;
	// The second half of a double tap on a form's Save must not press the control that takes its place.
	const [arriving, setArriving] = useState(true);
	useFocusEffect(
		useCallback(() => {
			const timer = setTimeout(() => setArriving(false), DOUBLE_TAP_MS);
			return () => {
				clearTimeout(timer);
				setArriving(true);
			};
		}, []),
	);

	const leave = (
		<IconButton
			icon={closes ? "close" : "chevron-back"}
			size={26}
			label={t(closes ? "common.close" : "common.back")}
			onPress={() => navigation.goBack()}
		/>
	);
	return (
		<View style={[styles.header, { paddingTop }]}>
			<TitleRow
				title={title}
				left={leave}
				right={<View style={[styles.controls, arriving && styles.untouchable]}>{right}</View>}
			/>
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	header: { borderBottomColor: palette.border, borderBottomWidth: 1 },
	controls: { flexDirection: "row", alignItems: "center" },
	untouchable: { pointerEvents: "none" },
}));
