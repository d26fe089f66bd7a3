import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "../../theme";
import IconButton from "../IconButton";
import TitleRow from "./TitleRow";

type Props = { title: string; /** A form closes; other screens go back. */ closes?: boolean; right?: ReactNode };

export default function Header({ title, closes, right }: Props): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const navigation = useNavigation();
	const paddingTop = useSafeAreaInsets().top;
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
			<TitleRow title={title} left={leave} right={right} />
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	header: { borderBottomColor: palette.border, borderBottomWidth: 1 },
}));
