import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import AppText from "../../../../components/AppText";
import Icon from "../../../../components/Icon";
import Tap from "../../../../components/Tap";
import { useFormat } from "../../../../i18n/locale";
import { layout, space } from "../../../../theme";

type Props = { title: string; count: number; open: boolean; onChange(open: boolean): void };

export default function FoldHeading({ title, count, open, onChange }: Props): ReactNode {
	const format = useFormat();
	return (
		<Tap aria-expanded={open} onPress={() => onChange(!open)} style={styles.heading}>
			<AppText variant="heading" style={layout.fill}>
				{title}
			</AppText>
			<AppText variant="small" tone="muted">
				{format.number(count)}
			</AppText>
			<Icon name={open ? "chevron-up" : "chevron-down"} tone="accent" size={20} />
		</Tap>
	);
}

const styles = StyleSheet.create({
	heading: { ...layout.row, marginTop: space.xs, paddingLeft: space.xs, paddingRight: space.md },
});
