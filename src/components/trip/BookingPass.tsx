import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Trip } from "../../domain/records/trip";
import { useAppDispatch } from "../../store/hooks";
import { noticeShown } from "../../store/notice";
import { layout, radius, space, themedStyles } from "../../theme";
import AppText from "../AppText";
import IconButton from "../IconButton";
import { useServices } from "../providers/useServices";

type Props = { trip: Trip };

/** The site and the confirmation, large enough to show at the gate. */
export default function BookingPass({ trip: { siteNumber, confirmation } }: Props): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const dispatch = useAppDispatch();
	const { system } = useServices();
	if (!siteNumber && !confirmation) return null;

	const fact = (label: string, value: string): ReactNode => (
		<View style={styles.fact}>
			<AppText variant="caption" tone="muted">
				{label}
			</AppText>
			<AppText selectable variant="heading" style={styles.value}>
				{value}
			</AppText>
		</View>
	);
	const copy = async (text: string): Promise<void> => {
		await system.copyText(text);
		dispatch(noticeShown({ text: t("trips.copied") }));
	};

	return (
		<View style={styles.pass}>
			{!!siteNumber && <View style={styles.stub}>{fact(t("trips.site"), siteNumber)}</View>}
			{!!confirmation && (
				<View style={[styles.stub, styles.wide]}>
					{fact(t("trips.confirmation"), confirmation)}
					<IconButton
						icon="copy-outline"
						tone="accent"
						size={20}
						label={t("trips.copyConfirmation")}
						onPress={() => copy(confirmation)}
					/>
				</View>
			)}
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	pass: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
	stub: {
		flexDirection: "row",
		alignItems: "center",
		flexGrow: 1,
		maxWidth: "100%",
		backgroundColor: palette.chip,
		borderRadius: radius.field,
		paddingHorizontal: space.row,
		paddingVertical: space.sm,
	},
	wide: { flexGrow: 2, paddingRight: 0 },
	fact: { ...layout.shrink, flexGrow: 1 },
	value: { fontSize: 22, lineHeight: 28 },
}));
