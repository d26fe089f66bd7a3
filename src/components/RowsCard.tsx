import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "../theme";
import Card from "./Card";

type Props = { children: ReactNode };

/** A card of rows with a line between them. */
export default function RowsCard({ children }: Props): ReactNode {
	const styles = useStyles();
	return (
		<Card style={styles.card}>
			{Children.toArray(children)
				.filter(isValidElement)
				.map((row, index) => (
					<View key={row.key} style={index > 0 && styles.divided}>
						{row}
					</View>
				))}
		</Card>
	);
}

const useStyles = themedStyles((palette) => ({
	card: { paddingVertical: 0 },
	divided: { borderTopColor: palette.border, borderTopWidth: 1 },
}));
