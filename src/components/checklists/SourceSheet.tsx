import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import type { ListSource } from "../../domain/packing/addItems";
import { listIdsOf, templatesIn } from "../../domain/packing/shelves";
import { openTrips } from "../../domain/trips/status";
import { useAll, useAppSelector } from "../../store/hooks";
import { selectTripsByPhase } from "../../store/selectors";
import { layout } from "../../theme";
import ActionRow, { type Action } from "../ActionRow";
import TitledLayer from "../overlays/TitledLayer";
import RowsCard from "../RowsCard";
import SectionHeading from "../SectionHeading";
import SavedListRow from "./SavedListRow";
import { useStarterLists } from "./useStarterLists";

/** An older trip's list is reached through Go again, or by saving it as a template. */
const TRIP_LISTS_OFFERED = 4;

export type SourceChoice = {
	title: string;
	/** Offered above the lists. */
	actions?: Action[];
	/** The list that is being filled. */
	except?: string;
	startersOnly?: boolean;
	onPick(source: ListSource & { name?: string }): unknown;
};

type Props = SourceChoice & { onAnswer(chosen: Action["onPress"] | undefined): void };

export default function SourceSheet({ title, actions = [], except, startersOnly, onPick, onAnswer }: Props): ReactNode {
	const { t } = useTranslation();
	const phases = useAppSelector(selectTripsByPhase);
	const templates = templatesIn(useAll("checklists"));
	const choose = (source: ListSource): void => onAnswer(() => onPick(source));
	const saved = (ids: string[]): ReactNode[] =>
		ids
			.filter((listId) => !startersOnly && listId !== except)
			.map((listId) => <SavedListRow key={listId} listId={listId} onPress={() => choose({ listId })} />);
	const starters = useStarterLists().map(({ name, hint, icon, items }) => (
		<ActionRow
			key={name}
			icon={icon}
			label={name}
			detail={`${t("checklists.items", { count: items.length })} · ${hint}`}
			onPress={() => choose({ name, items })}
		/>
	));
	const shelf = (name: "templates" | "starters" | "trips", rows: ReactNode[]): ReactNode =>
		rows.length > 0 && (
			<>
				<SectionHeading minor title={t(`checklists.shelves.${name}`)} />
				<RowsCard>{rows}</RowsCard>
			</>
		);

	return (
		<TitledLayer title={title} onClose={() => onAnswer(undefined)}>
			<ScrollView contentContainerStyle={layout.list}>
				{actions.length > 0 && (
					<RowsCard>
						{actions.map((action) => (
							<ActionRow key={action.label} {...action} onPress={() => onAnswer(action.onPress)} />
						))}
					</RowsCard>
				)}
				{shelf("templates", saved(templates.map(({ id }) => id)))}
				{shelf("starters", starters)}
				{shelf("trips", saved(listIdsOf([...openTrips(phases), ...phases.completed]).slice(0, TRIP_LISTS_OFFERED)))}
			</ScrollView>
		</TitledLayer>
	);
}
