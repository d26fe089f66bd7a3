import { NavigationBar } from "expo-navigation-bar";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactNode } from "react";
import { useSetting } from "../../store/hooks";
import { PaletteContext, palettes } from "../../theme";

type Props = { children: ReactNode };

export default function ThemeProvider({ children }: Props): ReactNode {
	const palette = palettes[useSetting("theme")];
	const barContent = palette.dark ? "light" : "dark";

	// The splash stays up until the first frame has the camper's theme.
	useEffect(() => void setBackgroundColorAsync(palette.page).finally(hideSplash), [palette]);

	return (
		<PaletteContext value={palette}>
			<StatusBar style={barContent} />
			{/* Without a value of its own, the bar would stay hidden after the screen that hid it has gone. */}
			<NavigationBar style={barContent} hidden={false} />
			{children}
		</PaletteContext>
	);
}
