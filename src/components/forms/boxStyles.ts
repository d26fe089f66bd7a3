import { radius, space, themedStyles } from "../../theme";

/** The outline shared by everything that is typed in or picked. */
export const useBoxStyles = themedStyles((palette) => ({
	box: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.sm,
		minHeight: 50,
		backgroundColor: palette.card,
		borderColor: palette.border,
		borderRadius: radius.field,
		borderWidth: 1,
		paddingHorizontal: space.row,
	},
	focused: { borderColor: palette.accent },
	invalid: { borderColor: palette.danger },
}));
