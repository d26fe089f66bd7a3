import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import AppText from "../../../../components/AppText";
import Button from "../../../../components/Button";
import FormScroll from "../../../../components/forms/FormScroll";
import { layout, space, TOUCH_SIZE, usePalette } from "../../../../theme";
import ManualPlaceForm from "./ManualPlaceForm";
import PlaceDrawing from "./PlaceDrawing";
import PlaceSheet from "./PlaceSheet";
import TripPlacesCard from "./TripPlacesCard";
import { usePlaceForm } from "./usePlaceForm";
import type { SkyPlace } from "./useSkyPlace";

/** The phone usually gives its last known position within this time, and the form should not flash before it. */
const GRACE_MS = 400;

type Props = { skyPlace: SkyPlace };

/** Fills a sky tool that has no position: why not, and the other ways to give one. It scrolls by itself. */
export default function NoPlaceState({ skyPlace }: Props): ReactNode {
	const { t } = useTranslation();
	const { accent } = usePalette();
	const { gps, label, searching, choose, holdForTyping } = skyPlace;
	const form = usePlaceForm(skyPlace.choice);
	const [browsing, setBrowsing] = useState(false);
	const [waited, setWaited] = useState(false);
	const denied = gps.status === "denied";

	useEffect(() => {
		const timer = setTimeout(() => setWaited(true), GRACE_MS);
		return () => clearTimeout(timer);
	}, []);
	useEffect(
		() => form.subscribe({ formState: { values: true }, callback: ({ values }) => values.place && holdForTyping() }),
		[form, holdForTyping],
	);

	if (gps.status === "starting" && !waited) return null;
	return (
		<>
			<FormScroll attempts={form.formState.submitCount}>
				<View style={styles.status}>
					<PlaceDrawing />
					<AppText role="heading" aria-live="polite" variant="subtitle" center>
						{label}
					</AppText>
					<AppText variant="small" tone="muted" center style={styles.advice}>
						{t(`sky.place.advice.${searching ? "searching" : denied ? "denied" : "none"}`)}
					</AppText>
					{searching ? (
						<ActivityIndicator aria-label={label} color={accent} style={styles.spinner} />
					) : (
						<Button
							compact
							kind="tinted"
							label={t(denied ? "common.openSettings" : "sky.place.retry")}
							onPress={denied ? gps.openSettings : () => choose({ source: "gps" })}
						/>
					)}
				</View>
				<ManualPlaceForm form={form} onChoose={choose} />
				<TripPlacesCard onChoose={choose} onShowAll={() => setBrowsing(true)} />
			</FormScroll>
			{browsing && <PlaceSheet tripsOnly skyPlace={skyPlace} onClose={() => setBrowsing(false)} />}
		</>
	);
}

const styles = StyleSheet.create({
	status: { ...layout.stack, alignItems: "center", paddingBottom: space.xs },
	advice: { maxWidth: 360 },
	spinner: { height: TOUCH_SIZE },
});
