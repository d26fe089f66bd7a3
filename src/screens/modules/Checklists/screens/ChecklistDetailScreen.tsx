import { useEffect, type ReactNode } from "react";
import { useRecord } from "../../../../store/hooks";
import type { ScreenProps } from "../../../../types/navigation";
import ListPage from "../components/ListPage";

export default function ChecklistDetailScreen({ navigation, route }: ScreenProps<"ChecklistDetail">): ReactNode {
	const list = useRecord("checklists", route.params.checklistId);
	const deleted = !list;
	useEffect(() => {
		if (deleted) navigation.goBack();
	}, [deleted, navigation]);
	return list && <ListPage title={list.name} list={list} target={{ listId: list.id }} />;
}
