import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../../components/AppText";
import Icon, { type IconName } from "../../../../../components/Icon";
import { layout, space, type Tone } from "../../../../../theme";

type Props = { icon: IconName; tone: Tone; label: string; value?: string; detail?: string };

/** A line of a list of times. The value drops below its label when both do not fit. */
export default function TimeRow({ icon, tone, label, value, detail }: Props): ReactNode {
	return (
		<View accessible role="listitem" style={styles.row}>
			<Icon name={icon} tone={tone} size={20} />
			<View style={layout.fill}>
				<View style={styles.line}>
					<AppText variant="small" tone="muted" style={layout.shrink}>
						{label}
					</AppText>
					{value !== undefined && (
						<AppText variant="strong" style={layout.shrink}>
							{value}
						</AppText>
					)}
				</View>
				{detail !== undefined && (
					<AppText variant="caption" tone="muted">
						{detail}
					</AppText>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: 10, paddingVertical: space.sm },
	line: { ...layout.wrap, justifyContent: "space-between", minHeight: 22 },
});
