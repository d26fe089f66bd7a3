import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../../components/Button";
import FieldPair from "../../../../components/forms/FieldPair";
import FormScreen from "../../../../components/forms/FormScreen";
import PlaceField from "../../../../components/forms/PlaceField";
import TextField from "../../../../components/forms/TextField";
import type { ScreenProps } from "../../../../types/navigation";
import CampgroundField from "../components/CampgroundField";
import ChecklistField from "../components/ChecklistField";
import DatesField from "../components/DatesField";
import { useTripEditor } from "../useTripEditor";

/** Codes such as "007B" must reach the gate exactly as they were typed. */
const VERBATIM = { autoCorrect: false, spellCheck: false, autoComplete: "off", autoCapitalize: "characters" } as const;

export default function TripEditorScreen(props: ScreenProps<"TripEditor">): ReactNode {
	const { t } = useTranslation();
	const { id, isNew, repeated, form, save, remove } = useTripEditor(props);
	const { control } = form;
	return (
		<FormScreen
			title={t(isNew ? "tripEditor.newTitle" : "trips.edit")}
			attempts={form.formState.submitCount}
			onSave={save}
		>
			<TextField control={control} name="name" label={t("tripEditor.name")} autoFocus={!props.route.params} />
			<CampgroundField form={form} tripId={id} />
			<DatesField form={form} tripId={id} repeated={repeated} />
			<FieldPair widths={[120, 190]}>
				<TextField control={control} name="siteNumber" label={t("tripEditor.site")} {...VERBATIM} />
				<TextField control={control} name="confirmation" label={t("tripEditor.confirmation")} {...VERBATIM} />
			</FieldPair>
			<ChecklistField form={form} tripId={id} />
			<PlaceField control={control} name="place" />
			<TextField control={control} name="notes" label={t("trips.notes")} multiline />
			{!isNew && <Button kind="danger" icon="trash-outline" label={t("tripEditor.delete")} onPress={remove} />}
		</FormScreen>
	);
}
