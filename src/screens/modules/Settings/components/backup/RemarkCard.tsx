import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "../../../../../components/AppText";
import Icon, { type IconName } from "../../../../../components/Icon";
import { layout, radius, space, themedStyles } from "../../../../../theme";

type Props = { icon?: IconName; text: string; names?: string[] };

/** Something that the camper should know before going on. */
export default function RemarkCard({ icon = "warning-outline", text, names }: Props): ReactNode {
	const styles = useStyles();
	return (
		<View accessible style={styles.card}>
			<Icon name={icon} tone="highlight" size={20} />
			<View style={styles.words}>
				<AppText variant="smallStrong">{text}</AppText>
				{names && <AppText variant="small">{names.map((name) => `• ${name}`).join("\n")}</AppText>}
			</View>
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	card: {
		flexDirection: "row",
		gap: space.row,
		padding: space.row,
		backgroundColor: palette.highlightTint,
		borderRadius: radius.field,
	},
	words: { ...layout.fill, gap: space.xs },
}));
