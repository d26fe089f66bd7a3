import type { ReactNode } from "react";
import { View } from "react-native";
import FieldNote from "../../../../../components/forms/FieldNote";
import type { IconName } from "../../../../../components/Icon";
import { layout, radius, space, themedStyles } from "../../../../../theme";

type Props = { icon: IconName; text: string; /** A button. */ children?: ReactNode };

export default function NoteCard({ icon, text, children }: Props): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.card}>
			<View style={styles.note}>
				<FieldNote icon={icon} tone="highlight" text={text} />
			</View>
			{children}
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	card: {
		...layout.wrap,
		columnGap: 0,
		justifyContent: "flex-end",
		backgroundColor: palette.highlightTint,
		borderRadius: radius.field,
	},
	note: { flexGrow: 1, flexBasis: 120, padding: space.row },
}));
