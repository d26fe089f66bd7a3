import type { ReactNode } from "react";
import ActionRow from "../ActionRow";
import { useListSummary } from "./useListSummary";

type Props = { listId: string; onPress(): void };

export default function SavedListRow({ listId, onPress }: Props): ReactNode {
	const { list, icon, size, dates } = useListSummary(listId);
	if (!list) return null;
	return <ActionRow icon={icon} label={list.name} detail={dates ? `${size} · ${dates}` : size} onPress={onPress} />;
}
