import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Card from "../../../components/Card";
import IconTile from "../../../components/IconTile";
import { layout, space } from "../../../theme";
import HomeTile from "./HomeTile";

export const SHORTCUTS = [
	{ route: "Checklists", icon: "checkbox-outline", tone: "accent" },
	{ route: "FirstAid", icon: "medkit-outline", tone: "danger" },
	{ route: "SkyTimes", icon: "sunny-outline", tone: "highlight" },
] as const;

export default function ShortcutsRow(): ReactNode {
	return (
		<View style={styles.row}>
			{SHORTCUTS.map(({ route, icon, tone }) => (
				<Card key={route} style={styles.card}>
					<HomeTile route={route}>
						<IconTile name={icon} tone={tone} />
					</HomeTile>
				</Card>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: space.sm },
	card: { ...layout.fill, padding: 0 },
});
