import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Button from "../../../../components/Button";
import { FIRST_CHECK_ID } from "../../../../domain/firstAid/topic";
import { space } from "../../../../theme";
import { useOpenTopic } from "../useOpenTopic";
import CallButton from "./CallButton";

/** The two things to do before knowing what is wrong. With large text they stack. */
export default function FirstStepsRow(): ReactNode {
	const { t } = useTranslation();
	const open = useOpenTopic();
	const half = [styles.button, { flexBasis: 136 * useWindowDimensions().fontScale }];
	return (
		<View style={styles.row}>
			<CallButton compact style={half} />
			<Button compact kind="danger" label={t("firstAid.notSure")} onPress={() => open(FIRST_CHECK_ID)} style={half} />
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
	button: { flexGrow: 1, minHeight: 50, paddingHorizontal: space.row, paddingVertical: space.xs },
});
