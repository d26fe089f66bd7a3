import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RATINGS } from "../../domain/records/fields";
import { space } from "../../theme";
import IconButton from "../IconButton";

type Props = { rating?: number; size?: number; onChange(rating: number): void };

export default function StarInput({ rating = 0, size = 32, onChange }: Props): ReactNode {
	const { t } = useTranslation();
	return (
		<View role="radiogroup" aria-label={t("common.rating")} style={styles.row}>
			{RATINGS.map((star) => (
				<IconButton
					key={star}
					role="radio"
					aria-checked={star === rating}
					label={t("common.stars", { count: star })}
					icon={star <= rating ? "star" : "star-outline"}
					tone="highlight"
					size={size}
					onPress={() => onChange(star)}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: space.xs } });
