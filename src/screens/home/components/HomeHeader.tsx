import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import LargeHeader from "../../../components/frame/LargeHeader";
import IconButton from "../../../components/IconButton";
import CampScene from "../../../components/scene/CampScene";
import { useRootNavigation } from "../../../components/useRootNavigation";
import { usePalette } from "../../../theme";

/** How far the first card reaches up into the scene. */
export const HEADER_OVERLAP = 36;

type Props = { canCreate: boolean };

export default function HomeHeader({ canCreate }: Props): ReactNode {
	const { t } = useTranslation();
	const navigation = useRootNavigation();
	const { width } = useWindowDimensions();
	const height = Math.max(232 + useSafeAreaInsets().top, width / 4);
	const shown = Math.min(height, 300);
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
