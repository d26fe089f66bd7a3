import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isFarFromZone, standardOffset, type Almanac } from "../../../../../domain/sky";
import { DAY } from "../../../../../domain/sky/time";
import { durationText } from "../../../../../i18n/skyText";
import NoteCard from "./NoteCard";

type Props = { sky: Almanac; zone: string };

/** Why the day's times may surprise: a clock that is foreign to the place, or one that changes. */
export default function ClockNotes({ sky: { place, start, end }, zone }: Props): ReactNode {
	const { t } = useTranslation();
	const length = end - start;
	return (
		<>
			{isFarFromZone(place, standardOffset(start)) && (
				<NoteCard icon="globe-outline" text={t("sky.farZone", { zone })} />
			)}
			{length !== DAY && (
				<NoteCard
					icon="time-outline"
					text={t(length < DAY ? "sky.clocksForward" : "sky.clocksBack", { length: durationText(t, length) })}
				/>
			)}
		</>
	);
}
