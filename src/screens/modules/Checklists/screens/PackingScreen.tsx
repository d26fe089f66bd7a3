import type { ReactNode } from "react";
import { useRecord } from "../../../../store/hooks";
import type { TripTabProps } from "../../../../types/navigation";
import ListPage from "../components/ListPage";

export default function PackingScreen({ trip }: TripTabProps): ReactNode {
	const list = useRecord("checklists", trip.checklistId);
	return <ListPage title={trip.name} list={list} target={{ tripId: trip.id }} />;
}
