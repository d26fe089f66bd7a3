import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../../../components/Button";
import PlaceField from "../../../../components/forms/PlaceField";
import type { PlaceChoice } from "../../../../domain/sky/placeChoice";
import { layout } from "../../../../theme";
import type { PlaceForm } from "./usePlaceForm";

type Props = { form: PlaceForm; onChoose(choice: PlaceChoice): void };

export default function ManualPlaceForm({ form, onChoose }: Props): ReactNode {
	const { t } = useTranslation();
	const submit = (): Promise<void> => form.handleSubmit(({ place }) => onChoose({ source: "manual", place }))();
	return (
		<View style={layout.stack}>
			<PlaceField
				control={form.control}
				name="place"
				label={t("sky.place.coordinates")}
				// GPS is a choice of its own here.
				right={null}
				enterKeyHint="go"
				onSubmitEditing={submit}
			/>
			<Button label={t("sky.place.useCoordinates")} onPress={submit} />
		</View>
	);
}
