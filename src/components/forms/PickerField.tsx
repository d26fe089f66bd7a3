import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { layout, space } from "../../theme";
import AppText from "../AppText";
import Icon, { type IconName } from "../Icon";
import Tap from "../Tap";
import { useBoxStyles } from "./boxStyles";
import Field from "./Field";

type Props = { label: string; value?: string; placeholder: string; icon: IconName; error?: string; onPress(): void };

/** A field whose value is chosen in a dialog. */
export default function PickerField({ label, value, placeholder, icon, error, onPress }: Props): ReactNode {
	const box = useBoxStyles();
	return (
		<Field label={label} error={error}>
			<Tap aria-label={`${label}, ${value || placeholder}`} onPress={onPress} style={[box.box, !!error && box.invalid]}>
				<AppText tone={value ? "text" : "muted"} style={styles.value}>
					{value || placeholder}
				</AppText>
				<Icon name={icon} size={20} tone="muted" />
			</Tap>
		</Field>
	);
}

const styles = StyleSheet.create({ value: { ...layout.fill, paddingVertical: space.sm } });
