import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Screen from "../../components/frame/Screen";
import SectionHeading from "../../components/SectionHeading";
import TripRow from "../../components/trip/TripRow";
import { useAppSelector } from "../../store/hooks";
import { selectIsWhole, selectTripsByPhase } from "../../store/selectors";
import { layout } from "../../theme";
import EndedTripCard from "./components/EndedTripCard";
import HomeHeader, { HEADER_OVERLAP } from "./components/HomeHeader";
import HomeScroll from "./components/HomeScroll";
import InviteCard from "./components/InviteCard";
import PremiumTilesCard from "./components/PremiumTilesCard";
import ShortcutsRow from "./components/ShortcutsRow";
import TripCard from "./components/TripCard";

/** Any more ended trips wait on the Trips tab, so that they cannot push First Aid far down. */
const MOST_PROMPTS = 2;

export default function HomeScreen(): ReactNode {
	const { t } = useTranslation();
	const { atCamp, upcoming, ended, completed } = useAppSelector(selectTripsByPhase);
	const allRead = useAppSelector((state) => selectIsWhole(state, "trips"));
	const featured = atCamp.length > 0 ? atCamp : upcoming.slice(0, 1);
	const next = atCamp.length > 0 ? upcoming[0] : undefined;
	const last = featured.length === 0 ? completed[0] : undefined;
	const other = next ?? last;

	return (
		<Screen>
			<HomeScroll>
				<HomeHeader canCreate={featured.length > 0} />
				<View style={styles.cards}>
					{featured.map((trip) => (
						<TripCard key={trip.id} trip={trip} />
					))}
					{ended.slice(0, MOST_PROMPTS).map((trip) => (
						<EndedTripCard key={trip.id} trip={trip} />
					))}
					{featured.length === 0 && allRead && <InviteCard pastTrips={[...ended, ...completed]} />}
					<ShortcutsRow />
					<PremiumTilesCard />
					{other && (
						<View>
							<SectionHeading minor title={t(next ? "home.nextTrip" : "home.lastTrip")} />
							<TripRow trip={other} />
						</View>
					)}
				</View>
			</HomeScroll>
		</Screen>
	);
}

const styles = StyleSheet.create({ cards: { ...layout.page, marginTop: -HEADER_OVERLAP, paddingTop: 0 } });
