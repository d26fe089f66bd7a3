import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Header from "../../../../components/frame/Header";
import Screen from "../../../../components/frame/Screen";
import IconButton from "../../../../components/IconButton";
import { useRecord } from "../../../../store/hooks";
import EntryPage from "../components/EntryPage";
import type { ScreenProps } from "../../../../types/navigation";

export default function NotebookEntryScreen({ navigation, route }: ScreenProps<"NotebookEntry">): ReactNode {
	const { t } = useTranslation();
	const { entryId, draft } = route.params;
	const entry = useRecord("entries", entryId);
	const edit = (): void => navigation.navigate("NotebookEditor", { entryId });
	const editButton = entry && (
		<IconButton icon="create-outline" tone="accent" label={t("notebook.edit")} onPress={edit} />
	);
	return (
		<Screen header={<Header title={t("notebook.entryTitle")} right={editButton} />}>
			{entry && <EntryPage key={entryId} entry={entry} resumed={!!draft} onEdit={edit} />}
		</Screen>
	);
}
