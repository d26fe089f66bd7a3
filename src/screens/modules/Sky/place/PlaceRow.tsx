import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../components/AppText";
import Icon, { type IconName } from "../../../../components/Icon";
import Tap from "../../../../components/Tap";
import { layout, space } from "../../../../theme";

type Props = { icon: IconName; label: string; detail: string; chosen: boolean; onPress(): void };

export default function PlaceRow({ icon, label, detail, chosen, onPress }: Props): ReactNode {
	return (
		<Tap role="radio" aria-checked={chosen} aria-label={`${label}, ${detail}`} onPress={onPress} style={styles.row}>
			<Icon name={icon} tone="accent" />
			<View style={layout.fill}>
				<AppText variant={chosen ? "strong" : "body"} tone={chosen ? "accent" : "text"} numberOfLines={2}>
					{label}
				</AppText>
				<AppText variant="caption" tone="muted" numberOfLines={2}>
					{detail}
				</AppText>
			</View>
			{chosen && <Icon name="checkmark-circle" tone="accent" />}
		</Tap>
	);
}

const styles = StyleSheet.create({ row: { ...layout.row, gap: space.row, paddingVertical: 10 } });
