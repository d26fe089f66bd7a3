import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import DialogOutlet from "../../../../components/overlays/DialogOutlet";
import { PaletteContext, palettes, premiumColors } from "../../../../theme";

type Props = { onClose(): void; children: ReactNode };

/** Covers the whole screen, and is dark in every theme. */
export default function ViewerFrame({ onClose, children }: Props): ReactNode {
	const { t } = useTranslation();
	const { top, bottom, left, right } = useSafeAreaInsets();
	useEffect(() => Keyboard.dismiss(), []);
	return (
		<Modal
			aria-label={t("notebook.photos.title")}
			supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
			onRequestClose={onClose}
			transparent
			statusBarTranslucent
			navigationBarTranslucent
		>
			<StatusBar style="light" />
			<NavigationBar style="light" />
			<GestureHandlerRootView style={styles.night}>
				<View onAccessibilityEscape={onClose} style={[styles.clear, { top, bottom, left, right }]}>
					<PaletteContext value={palettes.nighthike}>{children}</PaletteContext>
				</View>
			</GestureHandlerRootView>
			<DialogOutlet />
		</Modal>
	);
}

const styles = StyleSheet.create({
	night: { flex: 1, backgroundColor: premiumColors.sky },
	clear: { position: "absolute" },
});
