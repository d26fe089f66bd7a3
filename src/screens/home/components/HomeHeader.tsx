import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import LargeHeader from "../../../components/frame/LargeHeader";
import IconButton from "../../../components/IconButton";
import CampScene from "../../../components/scene/CampScene";
import { useRootNavigation } from "../../../components/useRootNavigation";
import { clamp } from "../../../domain/numbers";
import { usePalette } from "../../../theme";

/** How far the first card reaches up into the scene. */
export const HEADER_OVERLAP = 36;

/** The scene takes a third of a short screen, shrinking whole so that the sun stays below the buttons. */
const HEIGHT = { least: 172, usual: 232 };

type Props = { canCreate: boolean };

export default function HomeHeader({ canCreate }: Props): ReactNode {
	const { t } = useTranslation();
	const navigation = useRootNavigation();
	const window = useWindowDimensions();
	const { top } = useSafeAreaInsets();
	const height = top + Math.round(clamp(window.height / 3, HEIGHT.least, Math.max(HEIGHT.usual, window.width / 2.5)));
	const shown = Math.min(Math.max(height, top + HEIGHT.usual), 300);
	return (
		<View style={{ height }}>
			<CampScene scenery={usePalette().scene} viewBox={`0 ${300 - shown} 1200 ${shown}`} />
			<LargeHeader title="Campluna">
				{canCreate && (
					<IconButton
						icon="add"
						size={30}
						label={t("trips.create")}
						onPress={() => navigation.navigate("TripEditor")}
					/>
				)}
				<IconButton
					icon="settings-outline"
					label={t("screens.Settings")}
					onPress={() => navigation.navigate("Settings")}
				/>
			</LargeHeader>
		</View>
	);
}
