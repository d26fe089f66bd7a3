import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../../components/AppText";
import Card from "../../../../../components/Card";
import MoonDisc from "../../../../../components/MoonDisc";
import type { Day } from "../../../../../domain/calendar";
import { allDay, eventsInOrder, litSide, type Almanac } from "../../../../../domain/sky";
import { useFormat } from "../../../../../i18n/locale";
import { clockText, litText } from "../../../../../i18n/skyText";
import { layout, space } from "../../../../../theme";
import ComingPhasesRow from "./ComingPhasesRow";
import TimeRow from "./TimeRow";

type Props = { sky: Almanac; isToday: boolean; onPick(day: Day): void };

const ICONS = { rise: "arrow-up", set: "arrow-down" } as const;

export default function MoonCard({ sky, isToday, onPick }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const { moon, phase, place } = sky;
	const name = t(`sky.moon.phases.${phase.name}`);
	const hasSide = phase.name !== "new" && phase.name !== "full";
	const stays = allDay(moon);
	const missing = stays ? undefined : (["rise", "set"] as const).find((kind) => moon[kind].length === 0);

	return (
		<Card style={styles.card}>
			<View style={styles.phase}>
				<MoonDisc
					phase={phase}
					place={place}
					size={84}
					label={hasSide ? t(`sky.moon.side.${litSide(phase, place)}`) : undefined}
				/>
				<View style={layout.fill}>
					<AppText role="heading" variant="subtitle">
						{name}
					</AppText>
					<AppText variant="small" tone="muted">
						{litText(t, format, phase)}
					</AppText>
					{phase.exactAt !== undefined && (
						<AppText variant="caption" tone="muted">
							{t("sky.moon.exactAt", { time: clockText(format, phase.exactAt, sky) })}
						</AppText>
					)}
				</View>
			</View>
			<View role="list">
				{eventsInOrder(moon).map(({ kind, time }, index) => (
					<TimeRow
						key={index}
						icon={ICONS[kind]}
						tone="highlight"
						label={t(`sky.moon.${kind}`)}
						value={clockText(format, time, sky)}
					/>
				))}
				{missing && (
					<TimeRow
						icon={ICONS[missing]}
						tone="muted"
						label={t(`sky.moon.${isToday ? "noneToday" : "none"}.${missing}`)}
					/>
				)}
				{stays && <TimeRow icon="moon-outline" tone="highlight" label={t(`sky.moon.${stays}`)} />}
			</View>
			<ComingPhasesRow place={place} from={sky.end} onPick={onPick} />
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: space.sm, paddingBottom: space.xs },
	phase: { ...layout.row, gap: space.md },
});
