import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout, type Tone } from "../../theme";
import AppText from "../AppText";
import { useAnnouncement } from "../frame/useAnnouncement";
import Icon, { type IconName } from "../Icon";

type Props = { icon: IconName; text: string; tone?: Tone };

export default function FieldNote({ icon, text, tone = "muted" }: Props): ReactNode {
	useAnnouncement(tone === "danger" || tone === "highlight" ? text : undefined);
	return (
		<View accessible role={tone === "danger" ? "alert" : undefined} aria-live="polite" style={styles.note}>
			<Icon name={icon} tone={tone} size={16} />
			<AppText variant="caption" tone={tone} style={layout.fill}>
				{text}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({ note: { flexDirection: "row", gap: 6 } });
