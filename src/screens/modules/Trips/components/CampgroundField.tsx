import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../components/AppText";
import TextField from "../../../../components/forms/TextField";
import RowsCard from "../../../../components/RowsCard";
import Stars from "../../../../components/Stars";
import Tap from "../../../../components/Tap";
import { fold } from "../../../../domain/search";
import { pastStays, type Stay } from "../../../../domain/trips/pastStays";
import { useFormat } from "../../../../i18n/locale";
import { placeFieldText } from "../../../../i18n/placeText";
import { useAll, useToday } from "../../../../store/hooks";
import { layout, space } from "../../../../theme";
import type { TripForm } from "../useTripEditor";
import LastNotesCard from "./LastNotesCard";

type Props = { form: TripForm; tripId: string };

/** The campground's name, with earlier stays on offer while it is typed. */
export default function CampgroundField({ form, tripId }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const { field } = useController({ control: form.control, name: "campground" });
	const [settled, setSettled] = useState(field.value);
	const others = useAll("trips").filter(({ id }) => id !== tripId);
	const stays = pastStays(others, field.value, useToday());
	const current = stays.find((stay) => fold(stay.campground) === fold(field.value));

	const take = ({ campground, siteNumber, place }: Stay): void => {
		const fillIfBlank = (name: "siteNumber" | "place", value = ""): void => {
			if (!form.getValues(name).trim()) form.setValue(name, value, { shouldDirty: true });
		};
		field.onChange(campground);
		setSettled(campground);
		fillIfBlank("siteNumber", siteNumber);
		fillIfBlank("place", placeFieldText(format, place));
	};

	const lastStay = ({ rating, siteNumber: site, date }: Stay): ReactNode => {
		const month = format.day(date, "monthYear");
		return (
			<View style={layout.wrap}>
				{rating !== undefined && <Stars rating={rating} size={14} />}
				<AppText variant="caption" tone="muted" style={layout.shrink}>
					{site ? t("tripEditor.lastStayAt", { site, month }) : t("tripEditor.lastStay", { month })}
				</AppText>
			</View>
		);
	};

	return (
		<TextField
			control={form.control}
			name="campground"
			label={t("tripEditor.campground")}
			autoCapitalize="words"
			autoCorrect={false}
		>
			{field.value === settled && current && lastStay(current)}
			{field.value === settled && current && <LastNotesCard stay={current} />}
			{field.value !== settled && stays.length > 0 && (
				<RowsCard>
					{stays.map((stay) => (
						<Tap key={stay.campground} onPress={() => take(stay)} style={styles.offer}>
							<AppText variant="smallStrong" tone="accent">
								{stay.campground}
							</AppText>
							{lastStay(stay)}
							{stay.place && (
								<AppText variant="caption" tone="muted">
									{format.place(stay.place)}
								</AppText>
							)}
						</Tap>
					))}
				</RowsCard>
			)}
		</TextField>
	);
}

const styles = StyleSheet.create({ offer: { gap: 2, paddingVertical: space.sm } });
