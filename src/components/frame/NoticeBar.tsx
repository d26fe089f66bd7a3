import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { commit } from "../../store/commit";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { noticeDismissed } from "../../store/notice";
import { COLUMN_WIDTH, layout, radius, space, themedStyles } from "../../theme";
import AppText from "../AppText";
import Tap from "../Tap";

const SHOWN_MS = 4000;
const SHOWN_WITH_UNDO_MS = 8000;

export default function NoticeBar(): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const dispatch = useAppDispatch();
	const focused = useIsFocused();
	const notice = useAppSelector((state) => (focused ? state.notice : null));
	const text = notice === "refused" ? t("storage.refused") : notice?.text;
	const undo = notice === "refused" ? undefined : notice?.undo;

	useEffect(() => {
		if (!notice || !text) return;
		AccessibilityInfo.announceForAccessibility(text);
		const timer = setTimeout(() => dispatch(noticeDismissed()), undo ? SHOWN_WITH_UNDO_MS : SHOWN_MS);
		return () => clearTimeout(timer);
	}, [dispatch, notice, text, undo]);

	if (!notice) return null;
	return (
		<View style={styles.anchor}>
			<View role="status" style={[styles.bar, !undo && styles.untouchable]}>
				<AppText variant="small" tone="page" style={styles.text}>
					{text}
				</AppText>
				{undo && (
					<Tap onPress={() => dispatch(commit(() => undo))} style={layout.center}>
						<AppText variant="smallStrong" tone="page" style={styles.undo}>
							{t("common.undo")}
						</AppText>
					</Tap>
				)}
			</View>
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	anchor: {
		position: "absolute",
		left: space.md,
		right: space.md,
		bottom: space.sm,
		alignItems: "center",
		pointerEvents: "box-none",
	},
	bar: {
		...layout.row,
		width: "100%",
		maxWidth: COLUMN_WIDTH - 2 * space.md,
		backgroundColor: palette.text,
		borderRadius: radius.field,
		paddingHorizontal: space.md,
	},
	untouchable: { pointerEvents: "none" },
	text: { ...layout.fill, paddingVertical: 14 },
	undo: { textDecorationLine: "underline" },
}));
