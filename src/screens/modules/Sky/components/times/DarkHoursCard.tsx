import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import AppText from "../../../../../components/AppText";
import Button from "../../../../../components/Button";
import Card from "../../../../../components/Card";
import { fir } from "../../../../../components/scene/shapes";
import StarField from "../../../../../components/scene/StarField";
import { dayOf } from "../../../../../domain/calendar";
import { darkHours, shownLength, type Almanac } from "../../../../../domain/sky";
import { useFormat } from "../../../../../i18n/locale";
import { durationText, spanText } from "../../../../../i18n/skyText";
import { layout, PaletteContext, palettes, premiumColors, space } from "../../../../../theme";

type Props = { sky: Almanac; /** Given when the day is today. */ now?: number; onOpenMap(): void };

const NIGHT = palettes.nighthike;
const SKYLINE = `M470 64Q560 50 640 54V64Z${fir(566, 58, 24)}${fir(588, 56, 40)}${fir(614, 56, 31)}`;

/** The best hours for stars. It is a piece of night in every theme. */
export default function DarkHoursCard({ sky, now, onOpenMap }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const { dark, moonless, reason } = darkHours(sky.place, sky, now);
	const lines = reason
		? [
				{
					headline: t("sky.dark.none"),
					note: t(`sky.dark.${reason}`, { dark: dark.map((span) => spanText(format, span, sky)).join(", ") }),
				},
			]
		: moonless.map((span) => ({
				headline: spanText(format, span, sky),
				note: `${durationText(t, shownLength([span]))} · ${format.dayRange(dayOf(span.start), dayOf(span.end))}`,
			}));

	return (
		<PaletteContext value={NIGHT}>
			<Card style={styles.card}>
				<View aria-hidden style={styles.stars}>
					<Svg width="100%" height="100%" viewBox="0 0 640 64" preserveAspectRatio="xMaxYMax slice">
						<StarField width={640} height={64} />
						<StarField width={620} height={44} />
						<Path d={SKYLINE} fill={NIGHT.scene.ridges[1]} />
					</Svg>
				</View>
				<AppText role="heading" variant="label" tone="highlight">
					{t(now === undefined ? "sky.dark.thatNight" : "sky.dark.tonight")}
				</AppText>
				{lines.map(({ headline, note }, index) => (
					<View key={index} accessible>
						<AppText variant="subtitle">{headline}</AppText>
						<AppText variant="small" tone="muted">
							{note}
						</AppText>
					</View>
				))}
				<Button
					compact
					kind="tinted"
					icon="sparkles-outline"
					label={t("sky.dark.openMap")}
					onPress={onOpenMap}
					style={styles.map}
				/>
			</Card>
		</PaletteContext>
	);
}

const styles = StyleSheet.create({
	card: { ...layout.stack, backgroundColor: premiumColors.sky, overflow: "hidden" },
	// Behind the words, a star would read as a full stop.
	stars: { position: "absolute", left: 0, right: 0, bottom: 0, height: 64 },
	map: { alignSelf: "flex-start", marginTop: space.xs },
});
