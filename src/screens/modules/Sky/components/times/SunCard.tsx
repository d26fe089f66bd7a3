import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import Card from "../../../../../components/Card";
import type { Almanac } from "../../../../../domain/sky";
import { useFormat } from "../../../../../i18n/locale";
import { durationText, gainText, goldenText } from "../../../../../i18n/skyText";
import { layout, space, themedStyles } from "../../../../../theme";
import SunChart from "./SunChart";
import SunTimesRow from "./SunTimesRow";
import TimeRow from "./TimeRow";

type Props = { sky: Almanac; /** Given when the day is today. */ now?: number };

export default function SunCard({ sky, now }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const styles = useStyles();
	const { width, height } = useWindowDimensions();
	// On a phone held sideways, a chart of full width would fill the screen.
	const sideways = width > height;
	return (
		<Card style={styles.card}>
			<View style={sideways && styles.abreast}>
				<View style={sideways && layout.fill}>
					<SunChart sky={sky} now={now} />
				</View>
				<View style={[styles.headline, sideways && layout.fill]}>
					<SunTimesRow sky={sky} isToday={now !== undefined} />
				</View>
			</View>
			<View role="list" style={styles.rows}>
				{sky.windows.map((window, index) => (
					<TimeRow key={index} icon="camera-outline" tone="accent" {...goldenText(t, format, window, sky)} />
				))}
				{sky.windows.length === 0 && (
					<TimeRow
						icon="camera-outline"
						tone="muted"
						label={t("sky.golden.none")}
						detail={t(sky.sun.startsAbove ? "sky.golden.tooHigh" : "sky.golden.tooLow")}
					/>
				)}
				<TimeRow
					icon="sunny-outline"
					tone="accent"
					label={t("sky.sun.length")}
					value={durationText(t, sky.daylight)}
					detail={gainText(t, sky.gain)}
				/>
			</View>
		</Card>
	);
}

const useStyles = themedStyles(({ border }) => ({
	card: { overflow: "hidden", padding: 0 },
	abreast: { flexDirection: "row", alignItems: "center" },
	headline: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.row },
	rows: {
		borderTopColor: border,
		borderTopWidth: 1,
		marginHorizontal: space.md,
		paddingTop: space.xs,
		paddingBottom: space.sm,
	},
}));
