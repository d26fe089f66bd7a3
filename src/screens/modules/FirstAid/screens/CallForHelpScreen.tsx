import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ActionRow from "../../../../components/ActionRow";
import Header from "../../../../components/frame/Header";
import Screen from "../../../../components/frame/Screen";
import ScrollPage from "../../../../components/frame/ScrollPage";
import RowsCard from "../../../../components/RowsCard";
import SectionHeading from "../../../../components/SectionHeading";
import { reachingRescuers } from "../../../../content/firstAid";
import { emergencyNumbers } from "../../../../domain/firstAid/emergencyNumbers";
import { useAppSelector } from "../../../../store/hooks";
import { selectTripsByPhase } from "../../../../store/selectors";
import { layout } from "../../../../theme";
import CampCard from "../components/CampCard";
import EmergencyCard from "../components/EmergencyCard";
import PositionCard from "../components/PositionCard";
import ProcedureCard from "../components/ProcedureCard";
import RegionSheet from "../components/RegionSheet";
import { useDial } from "../useDial";
import { useRegion } from "../useRegion";

export default function CallForHelpScreen(): ReactNode {
	const { t } = useTranslation();
	const dial = useDial();
	const [region, setRegion] = useRegion();
	const [choosing, setChoosing] = useState(false);
	// A trip that has ended is left out even if it is not marked completed: rescuers must not be sent there.
	const { atCamp } = useAppSelector(selectTripsByPhase);
	const { poisonLines } = emergencyNumbers(region);
	const advice = reachingRescuers();
	const choose = (code: string): void => {
		setRegion(code);
		setChoosing(false);
	};

	return (
		<Screen header={<Header title={t("firstAid.call.title")} />}>
			<ScrollPage>
				<EmergencyCard region={region} onChangeRegion={() => setChoosing(true)} />
				<View>
					<SectionHeading title={t("firstAid.call.where")} />
					<View style={layout.stack}>
						{atCamp.map((trip) => (
							<CampCard key={trip.id} trip={trip} />
						))}
						<PositionCard />
					</View>
				</View>
				{poisonLines.length > 0 && (
					<RowsCard>
						{poisonLines.map(({ number, area }) => (
							<ActionRow
								key={number}
								icon="call-outline"
								label={t("firstAid.call.dial", { number })}
								detail={t(area ? "firstAid.call.poisonQuebec" : "firstAid.call.poison")}
								onPress={() => dial(number)}
							/>
						))}
					</RowsCard>
				)}
				{advice && <ProcedureCard procedure={advice} />}
			</ScrollPage>
			{choosing && <RegionSheet region={region} onChoose={choose} onClose={() => setChoosing(false)} />}
		</Screen>
	);
}
