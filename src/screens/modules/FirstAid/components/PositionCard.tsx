import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../components/AppText";
import Button from "../../../../components/Button";
import Card from "../../../../components/Card";
import { useAnnouncement } from "../../../../components/frame/useAnnouncement";
import { useLocator } from "../../../../components/location/useLocator";
import { useServices } from "../../../../components/providers/useServices";
import { useShareText } from "../../../../components/useShareText";
import { useFormat } from "../../../../i18n/locale";
import { mapText } from "../../../../i18n/placeText";
import type { Fix } from "../../../../services/location";
import { layout, space } from "../../../../theme";
import FixPanel from "./FixPanel";

const STATUS_TEXT = {
	searching: "location.searching",
	denied: "firstAid.call.denied",
	unavailable: "firstAid.call.unavailable",
} as const;

/** The phone's coordinates. GPS is not touched until the camper asks. */
export default function PositionCard(): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const share = useShareText();
	const { system } = useServices();
	const { status, fix, locate } = useLocator();
	useAnnouncement(status === "denied" || status === "unavailable" ? t(STATUS_TEXT[status]) : undefined);
	if (status === "idle") return <Button icon="locate" label={t("firstAid.call.locate")} onPress={locate} />;

	const send = ({ time, ...place }: Fix): Promise<unknown> =>
		share(
			t("firstAid.call.message", {
				place: mapText(place),
				time: format.time(time, { month: "short", day: "numeric", hour: "numeric", minute: "2-digit" }),
			}),
		);
	const action = { compact: true, kind: "tinted", style: styles.action } as const;

	return (
		<Card style={layout.stack}>
			{fix && <FixPanel fix={fix} fresh={status === "found"} />}
			{status !== "found" && (
				<AppText role={status === "searching" ? "status" : "alert"} aria-live="polite" variant="small">
					{t(STATUS_TEXT[status])}
				</AppText>
			)}
			<View style={styles.actions}>
				{status === "denied" && (
					<Button {...action} label={t("common.openSettings")} onPress={() => system.openSettings()} />
				)}
				<Button
					{...action}
					icon="refresh"
					busy={status === "searching"}
					label={t(status === "found" || status === "searching" ? "firstAid.call.update" : "common.tryAgain")}
					onPress={locate}
				/>
				{fix && <Button {...action} icon="share-outline" label={t("firstAid.call.send")} onPress={() => send(fix)} />}
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, marginTop: space.xs },
	action: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: space.sm },
});
