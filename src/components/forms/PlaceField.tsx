import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { parseCoordinates } from "../../domain/coordinates";
import { ageText } from "../../i18n/ageText";
import { useFormat } from "../../i18n/locale";
import { placeFieldText } from "../../i18n/placeText";
import Button from "../Button";
import IconButton from "../IconButton";
import { useLocator } from "../location/useLocator";
import { useServices } from "../providers/useServices";
import FieldNote from "./FieldNote";
import type { InputProps } from "./Input";
import TextField, { type FormBinding } from "./TextField";

type Props<Values extends FieldValues, Output> = FormBinding<Values, Output> & Partial<InputProps>;

/** Coordinates, typed, pasted or taken from GPS. Its rule is `typedPlace`. */
export default function PlaceField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const { system } = useServices();
	const { field } = useController({ control: props.control, name: props.name });
	const { status, locate, cancel } = useLocator();
	const [staleAge, setStaleAge] = useState<string>();
	const place = parseCoordinates(field.value);
	const readAs = typeof place === "string" ? undefined : placeFieldText(format, place);

	const fillFromGps = async (): Promise<void> => {
		const fix = await locate();
		setStaleAge(fix && ageText(t, fix.time, Date.now()));
		if (fix) field.onChange(format.place(fix, 5));
	};

	return (
		<TextField
			label={t("location.label")}
			placeholder={t("location.example")}
			autoCapitalize="characters"
			autoCorrect={false}
			right={
				<IconButton
					icon="locate-outline"
					tone="accent"
					label={t("location.useMine")}
					disabled={status === "searching"}
					onPress={fillFromGps}
				/>
			}
			onChangeText={(text) => {
				// A fix that arrives late must not replace what the camper has typed since.
				cancel();
				field.onChange(text);
			}}
			{...props}
		>
			{readAs && readAs !== field.value && <FieldNote icon="location-outline" text={readAs} />}
			{status === "searching" && <FieldNote icon="radio-outline" text={t("location.searching")} />}
			{status === "unavailable" && (
				<FieldNote
					icon="time-outline"
					tone="highlight"
					text={staleAge ? t("location.lastKnown", { age: staleAge }) : t("location.unavailable")}
				/>
			)}
			{status === "denied" && (
				<>
					<FieldNote icon="lock-closed-outline" tone="highlight" text={t("location.denied")} />
					<Button compact kind="tinted" label={t("common.openSettings")} onPress={() => system.openSettings()} />
				</>
			)}
		</TextField>
	);
}
