import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../../components/AppText";
import Card from "../../../../../components/Card";
import Icon, { type IconName } from "../../../../../components/Icon";
import IconButton from "../../../../../components/IconButton";
import { nextCrossing } from "../../../../../domain/starMap/nextCrossing";
import { positionIn, type Sky } from "../../../../../domain/starMap/skyNow";
import type { SkyObject } from "../../../../../domain/starMap/skyObject";
import { useFormat } from "../../../../../i18n/locale";
import { layout, space } from "../../../../../theme";
import { crossingText, kindText, positionText } from "./objectText";

type Props = { sky: Sky; object: SkyObject; onClose(): void; /** The way to it. */ children: ReactNode };

export default function ObjectCard({ sky, object, onClose, children }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const fact = (icon: IconName, text: string): ReactNode => (
		<View style={styles.fact}>
			<Icon name={icon} tone="highlight" size={16} />
			<AppText variant="caption" style={layout.shrink}>
				{text}
			</AppText>
		</View>
	);

	return (
		<Card style={styles.card}>
			<View aria-live="polite" style={styles.names}>
				<AppText role="heading" variant="subtitle" style={layout.shrink}>
					{object.name}
				</AppText>
				{object.aliases.length > 0 && (
					<AppText variant="italic" tone="muted" style={layout.shrink}>
						{object.aliases[0]}
					</AppText>
				)}
			</View>
			<AppText variant="small" tone="muted">
				{kindText(t, format, sky, object)}
			</AppText>
			<View style={styles.facts}>
				{fact("compass-outline", positionText(t, positionIn(sky, object)))}
				{fact("time-outline", crossingText(t, format, nextCrossing(sky, object)))}
			</View>
			{children}
			<IconButton
				icon="close"
				tone="muted"
				size={20}
				label={t("common.close")}
				onPress={onClose}
				style={styles.close}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 2, paddingVertical: space.row },
	names: { ...layout.wrap, alignItems: "baseline", paddingRight: space.xl },
	facts: { ...layout.wrap, columnGap: space.md, rowGap: space.xs, marginTop: 6 },
	fact: { ...layout.row, gap: 6, flexShrink: 1 },
	close: { position: "absolute", top: space.xs, right: space.xs },
});
