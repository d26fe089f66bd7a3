import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../../components/AppText";
import { allDay, type Almanac, type SkyEvent } from "../../../../../domain/sky";
import { useFormat } from "../../../../../i18n/locale";
import { clockText, nextSunText } from "../../../../../i18n/skyText";
import { space } from "../../../../../theme";

type Props = { sky: Almanac; isToday: boolean };

/** The day's headline: sunrise and sunset, or that there is neither. */
export default function SunTimesRow({ sky, isToday }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const { sun, sunAfter, light } = sky;
	const stays = allDay(sun);
	const next = nextSunText(t, format, sunAfter);

	if (stays) {
		return (
			<View accessible>
				<AppText variant="title" center>
					{t(`sky.sun.${stays}`)}
				</AppText>
				<AppText variant="caption" tone="muted" center>
					{next}
				</AppText>
			</View>
		);
	}

	const noteOn = (kind: SkyEvent["kind"]): string | undefined => {
		const twilight = light[kind];
		if (twilight !== undefined) return t(`sky.sun.light.${kind}`, { time: clockText(format, twilight, sky) });
		// When the sun is still up at midnight, the evening's sunset belongs to the next date.
		return sunAfter.kind === kind && (kind === "set" || sun.rise.length === 0) ? next : undefined;
	};

	return (
		<View role="list" style={styles.row}>
			{(["rise", "set"] as const).map((kind) => {
				const note = noteOn(kind);
				return (
					<View key={kind} accessible role="listitem" style={styles.column}>
						<AppText variant="small" tone="muted" style={styles[kind]}>
							{t(sun[kind].length > 1 ? `sky.sun.two.${kind}` : `sky.sun.${kind}`)}
						</AppText>
						{sun[kind].map((time) => {
							const [, digits, rest] = /^(\d+\D+\d+)?(.*)$/.exec(clockText(format, time, sky)) ?? [];
							return (
								<AppText key={time} variant="title" style={styles[kind]}>
									{digits}
									<AppText variant="title" style={styles.suffix}>
										{rest}
									</AppText>
								</AppText>
							);
						})}
						{sun[kind].length === 0 && (
							<AppText variant="strong" style={[styles.none, styles[kind]]}>
								{t(`sky.sun.${isToday ? "noneToday" : "none"}.${kind}`)}
							</AppText>
						)}
						{note !== undefined && (
							<AppText variant="caption" tone="muted" style={styles[kind]}>
								{note}
							</AppText>
						)}
					</View>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: space.sm },
	column: { flexGrow: 1, flexShrink: 1, minWidth: "42%" },
	rise: { textAlign: "left" },
	set: { textAlign: "right" },
	suffix: { fontSize: 17 },
	none: { paddingVertical: 6 },
});
