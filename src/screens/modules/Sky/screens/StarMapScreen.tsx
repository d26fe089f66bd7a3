import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Header from "../../../../components/frame/Header";
import Screen from "../../../../components/frame/Screen";
import DialogOutlet from "../../../../components/overlays/DialogOutlet";
import { useSetting } from "../../../../store/hooks";
import { PaletteContext, palettes } from "../../../../theme";
import { redPalette } from "../../../../theme/redPalette";
import type { ScreenProps } from "../../../../types/navigation";
import LiveMap from "../components/map/LiveMap";
import RedModeButton from "../components/map/RedModeButton";
import NoPlaceState from "../place/NoPlaceState";
import PlaceSheet from "../place/PlaceSheet";
import { useSkyPlace } from "../place/useSkyPlace";

export default function StarMapScreen({ navigation }: ScreenProps<"StarMap">): ReactNode {
	const { t } = useTranslation();
	const red = useSetting("starMapRed") ?? false;
	const skyPlace = useSkyPlace();
	const [choosingPlace, setChoosingPlace] = useState(false);
	useEffect(() => navigation.setOptions({ autoHideHomeIndicator: red }), [navigation, red]);

	return (
		<PaletteContext value={red ? redPalette : palettes.nighthike}>
			<StatusBar style="light" hidden={red} />
			<NavigationBar style="light" hidden={red} />
			{skyPlace.place ? (
				<LiveMap
					place={skyPlace.place}
					phonePlace={skyPlace.gps.fix ?? skyPlace.place}
					placeLabel={skyPlace.label}
					onChangePlace={() => setChoosingPlace(true)}
				/>
			) : (
				<Screen header={<Header title={t("screens.StarMap")} right={<RedModeButton />} />}>
					<NoPlaceState skyPlace={skyPlace} />
				</Screen>
			)}
			<DialogOutlet />
			{choosingPlace && <PlaceSheet skyPlace={skyPlace} onClose={() => setChoosingPlace(false)} />}
		</PaletteContext>
	);
}
