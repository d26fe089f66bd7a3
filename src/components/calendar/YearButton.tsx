import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { layout, space } from "../../theme";
import AppText from "../AppText";
import Icon from "../Icon";
import Tap from "../Tap";

type Props = { /** The year that it turns to. */ year: number; back?: boolean; onPress(): void };

export default function YearButton({ year, back, onPress }: Props): ReactNode {
	const { t } = useTranslation();
	return (
		<Tap
			aria-label={`${t(back ? "common.previousYear" : "common.nextYear")}, ${year}`}
			onPress={onPress}
			style={styles.button}
		>
			{back && <Icon name="chevron-back" tone="muted" size={12} />}
			<AppText variant="captionStrong" tone="muted">
				{year}
			</AppText>
			{!back && <Icon name="chevron-forward" tone="muted" size={12} />}
		</Tap>
	);
}

const styles = StyleSheet.create({ button: { ...layout.row, gap: 1, paddingHorizontal: space.xs } });
