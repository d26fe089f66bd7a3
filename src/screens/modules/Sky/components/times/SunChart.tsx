import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G } from "react-native-svg";
import AppText from "../../../../../components/AppText";
import { ALTITUDES, bodyPosition, sunCountdown, type Almanac } from "../../../../../domain/sky";
import { useFormat } from "../../../../../i18n/locale";
import { durationText } from "../../../../../i18n/skyText";
import { layout, radius, space, usePalette } from "../../../../../theme";
import SunChartScene from "./SunChartScene";
import { CHART, sunChartShapes } from "./sunChartShapes";

type Props = { sky: Almanac; /** Given on today's chart, which shows where the sun is. */ now?: number };

const HOURS = [6, 12, 18];
const TICK_WIDTH = 80;
const SUN = { disc: "#FFD45E", rim: "#FFF6DE" };

export default function SunChart({ sky, now }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const shapes = useMemo(() => sunChartShapes(sky), [sky]);
	const sun = now === undefined ? undefined : { x: shapes.x(now), ...bodyPosition("sun", sky.place, now) };
	const isUp = sun !== undefined && sun.altitude > ALTITUDES.sunrise;
	const { orb, ridges } = usePalette().scene;
	const next = now === undefined ? undefined : sunCountdown(sky, now);
	const countdown = next && t(`sky.sun.in.${next.kind}`, { length: durationText(t, next.wait) });
	const description = t("sky.sun.chart", { degrees: Math.round(shapes.peak) });

	return (
		<View accessible role="img" aria-label={countdown ? `${description} ${countdown}` : description}>
			<View style={styles.picture}>
				<Svg width="100%" height="100%" viewBox={`0 0 ${CHART.width} ${CHART.height}`} preserveAspectRatio="none">
					<SunChartScene shapes={shapes} />
					{sun && (
						<G transform={`translate(${sun.x} ${shapes.y(sun.altitude)})`} opacity={isUp ? 1 : 0.55}>
							<Circle r={15} fill={SUN.rim} opacity={0.3} />
							<Circle r={8} fill={SUN.disc} stroke={SUN.rim} strokeWidth={2} />
						</G>
					)}
				</Svg>
				{countdown !== undefined && (
					<View style={isUp ? styles.onGround : styles.inSky}>
						<View style={[styles.countdown, { backgroundColor: ridges[3] }]}>
							<AppText variant="captionStrong" maxFontSizeMultiplier={1.3} style={{ color: orb }}>
								{countdown}
							</AppText>
						</View>
					</View>
				)}
			</View>
			<View style={styles.axis}>
				{HOURS.map((hour) => {
					const time = new Date(sky.start).setHours(hour);
					const short = format.time(time, { hour: "numeric" });
					const left = `${(100 * shapes.x(time)) / CHART.width}%` as const;
					return (
						<AppText
							key={hour}
							variant="tiny"
							tone="muted"
							center
							maxFontSizeMultiplier={1.3}
							style={[styles.tick, { left }]}
						>
							{/* A bare "18" does not read as a time. */}
							{/\D/.test(short) ? short : format.time(time)}
						</AppText>
					);
				})}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	picture: { aspectRatio: CHART.width / CHART.height },
	// The countdown keeps to the other side of the horizon from the sun, so that it never hides it.
	inSky: { position: "absolute", top: space.sm, left: space.sm },
	onGround: {
		...layout.center,
		position: "absolute",
		width: "100%",
		bottom: 0,
		aspectRatio: CHART.width / (CHART.height - CHART.horizon),
	},
	countdown: { borderRadius: radius.round, paddingHorizontal: 10, paddingVertical: 3 },
	axis: { height: space.lg },
	tick: { position: "absolute", top: space.xs, width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 },
});
