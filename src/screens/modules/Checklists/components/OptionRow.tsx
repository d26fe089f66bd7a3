import type { ReactNode } from "react";
import AppText from "../../../../components/AppText";
import Icon from "../../../../components/Icon";
import Tap from "../../../../components/Tap";
import { layout } from "../../../../theme";

type Props = { label: string; checked: boolean; onChange(checked: boolean): void };

export default function OptionRow({ label, checked, onChange }: Props): ReactNode {
	return (
		<Tap role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)} style={layout.row}>
			<Icon name={checked ? "checkbox" : "square-outline"} tone={checked ? "accent" : "muted"} size={24} />
			<AppText variant="small" style={layout.fill}>
				{label}
			</AppText>
		</Tap>
	);
}
