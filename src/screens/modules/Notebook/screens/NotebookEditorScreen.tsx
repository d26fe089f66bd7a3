import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Header from "../../../../components/frame/Header";
import Screen from "../../../../components/frame/Screen";
import { useRecord } from "../../../../store/hooks";
import EditorForm from "../components/EditorForm";
import type { ScreenProps } from "../../../../types/navigation";
import { usePhotos } from "../usePhotos";

export default function NotebookEditorScreen({ route: { params } }: ScreenProps<"NotebookEditor">): ReactNode {
	const { t } = useTranslation();
	const entry = useRecord("entries", params?.entryId);
	const stored = usePhotos(params?.entryId);
	// Held from their first reading: reopening storage unloads them for a moment, and the form must outlive that.
	const [photos, setPhotos] = useState(stored);
	if (stored && !photos) setPhotos(stored);
	if (!photos) return <Screen header={<Header closes title={t("notebook.edit")} />}>{null}</Screen>;
	return <EditorForm entry={entry} photos={photos} draft={params?.draft} />;
}
