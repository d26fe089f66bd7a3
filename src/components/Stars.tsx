import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RATINGS } from "../domain/records/fields";
import Icon from "./Icon";

type Props = { rating: number; size?: number };

export default function Stars({ rating, size = 15 }: Props): ReactNode {
	const { t } = useTranslation();
	return (
		<View accessible role="img" aria-label={t("common.stars", { count: rating })} style={styles.row}>
			{RATINGS.map((star) => (
				<Icon key={star} name={star <= rating ? "star" : "star-outline"} size={size} tone="highlight" />
			))}
		</View>
	);
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: 1 } });
