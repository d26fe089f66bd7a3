import { radius, themedStyles } from "../../../../../theme";

export const useFloatingStyles = themedStyles((palette) => ({
	/** A control that lies over the sky. */
	pill: { backgroundColor: palette.card, borderColor: palette.border, borderRadius: radius.round, borderWidth: 1 },
	on: { backgroundColor: palette.accentTint, borderColor: palette.accent },
}));
