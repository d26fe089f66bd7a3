import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../../components/AppText";
import type { IconName } from "../../../../../components/Icon";
import IconTile from "../../../../../components/IconTile";
import Tap from "../../../../../components/Tap";
import { nearestPoint } from "../../../../../domain/starMap/compassPoints";
import { positionIn, type Sky } from "../../../../../domain/starMap/skyNow";
import type { SkyObject } from "../../../../../domain/starMap/skyObject";
import { layout, space } from "../../../../../theme";

const ICONS: Record<SkyObject["kind"], IconName> = {
	sun: "sunny",
	moon: "moon",
	planet: "planet",
	star: "star",
	constellation: "analytics",
	asterism: "analytics-outline",
	cluster: "sparkles",
	galaxy: "sparkles",
};

type Props = { sky: Sky; object: SkyObject; onChoose(object: SkyObject): void };

function ObjectRow({ sky, object, onChoose }: Props): ReactNode {
	const { t } = useTranslation();
	const position = positionIn(sky, object);
	const degrees = Math.round(position.altitude);
	const direction = t(`starMap.directions.${nearestPoint(position.azimuth)}`);
	const where =
		degrees < 0 ? [t("starMap.belowHorizon")] : [direction, t("starMap.height", { degrees: Math.abs(degrees) })];
	const detail = [t(`starMap.kinds.${object.kind}`), ...object.aliases.slice(0, 1)].join(" · ");
	return (
		<Tap aria-label={[object.name, detail, ...where].join(", ")} onPress={() => onChoose(object)} style={styles.row}>
			<IconTile name={ICONS[object.kind]} tone={"magnitude" in object ? "highlight" : "accent"} size={38} />
			<View style={layout.fill}>
				<AppText variant="strong">{object.name}</AppText>
				<AppText variant="caption" tone="muted">
					{detail}
				</AppText>
			</View>
			<AppText variant="caption" tone={degrees < 0 ? "muted" : "text"} style={styles.where}>
				{where.join("\n")}
			</AppText>
		</Tap>
	);
}

export default memo(ObjectRow);

const styles = StyleSheet.create({
	row: { ...layout.row, gap: space.row, paddingVertical: space.sm },
	where: { maxWidth: "28%", textAlign: "right" },
});
