import { useNavigation, type NavigationProp } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Card from "../../../../components/Card";
import Header from "../../../../components/frame/Header";
import Screen from "../../../../components/frame/Screen";
import ScrollPage from "../../../../components/frame/ScrollPage";
import IconButton from "../../../../components/IconButton";
import CompleteButton from "../../../../components/trip/CompleteButton";
import TripProgressRow from "../../../../components/trip/TripProgressRow";
import TripSkyCard from "../../../../components/trip/TripSkyCard";
import { phaseOn } from "../../../../domain/trips/status";
import { useToday } from "../../../../store/hooks";
import type { RootRoutes, TripRoutes, TripTabProps } from "../../../../types/navigation";
import ActionsCard from "../components/ActionsCard";
import DetailsCard from "../components/DetailsCard";
import NotebookLinkCard from "../components/NotebookLinkCard";
import SummaryCard from "../components/SummaryCard";

export default function OverviewScreen({ trip }: TripTabProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation<NavigationProp<RootRoutes & TripRoutes>>();
	const phase = phaseOn(trip, useToday());
	const edit = (
		<IconButton
			icon="create-outline"
			tone="accent"
			label={t("trips.edit")}
			onPress={() => navigation.navigate("TripEditor", { tripId: trip.id })}
		/>
	);
	return (
		<Screen header={<Header title={trip.name} right={edit} />}>
			<ScrollPage>
				<SummaryCard trip={trip} />
				{phase === "ended" && <CompleteButton trip={trip} />}
				{phase === "completed" && <NotebookLinkCard trip={trip} />}
				{phase === "completed" ? (
					<ActionsCard trip={trip} />
				) : (
					<Card>
						<TripProgressRow trip={trip} onOpen={(tab) => navigation.navigate(tab)} />
					</Card>
				)}
				<TripSkyCard trip={trip} />
				<DetailsCard trip={trip} />
				{phase === "atCamp" && <CompleteButton trip={trip} />}
				{phase !== "completed" && <ActionsCard trip={trip} />}
			</ScrollPage>
		</Screen>
	);
}
