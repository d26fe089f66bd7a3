import type { ReactNode } from "react";
import { layout } from "../../theme";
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
			<Tap
				aria-label={value ? `${label}, ${value}` : label}
				onPress={onPress}
				style={[box.box, !!error && box.invalid]}
			>
				<AppText tone={value ? "text" : "muted"} style={layout.fill}>
					{value || placeholder}
				</AppText>
				<Icon name={icon} size={20} tone="muted" />
			</Tap>
		</Field>
	);
}
