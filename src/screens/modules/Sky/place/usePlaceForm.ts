import { valibotResolver } from "@hookform/resolvers/valibot";
import { useForm, type UseFormReturn } from "react-hook-form";
import type * as v from "valibot";
import { placeFormSchema, type PlaceChoice } from "../../../../domain/sky/placeChoice";
import { useFormat } from "../../../../i18n/locale";
import { placeFieldText } from "../../../../i18n/placeText";

type Schema = typeof placeFormSchema;
export type PlaceForm = UseFormReturn<v.InferInput<Schema>, unknown, v.InferOutput<Schema>>;

export function usePlaceForm(choice: PlaceChoice): PlaceForm {
	const format = useFormat();
	const place = placeFieldText(format, choice.source === "manual" ? choice.place : undefined);
	return useForm({ resolver: valibotResolver(placeFormSchema), defaultValues: { place } });
}
