import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../components/AppText";
import Button from "../../../../components/Button";
import Card from "../../../../components/Card";
import { useAnnouncement } from "../../../../components/frame/useAnnouncement";
import Icon from "../../../../components/Icon";
import { useServices } from "../../../../components/providers/useServices";
import type { PurchaseResult } from "../../../../services/purchase";
import { useSetting } from "../../../../store/hooks";
import { askStore } from "../../../../store/premium";
import { layout } from "../../../../theme";

type Request = "buy" | "restore";

export default function PurchasePanel(): ReactNode {
	const { t } = useTranslation();
	const { purchase } = useServices();
	const owned = useSetting("premiumOwned");
	const [{ waiting, result }, setProgress] = useState<{ waiting?: Request; result?: PurchaseResult }>({});
	const message = result && result !== "owned" && result !== "cancelled" ? t(`premium.results.${result}`) : undefined;
	useAnnouncement(message);

	const ask = async (request: Request): Promise<void> => {
		setProgress({ waiting: request });
		setProgress({ result: await askStore(() => purchase[request]()) });
	};

	if (owned) {
		return (
			<Card style={styles.owned}>
				<Icon name="checkmark-circle" tone="accent" />
				<AppText variant="strong" style={layout.shrink}>
					{t("premium.owned")}
				</AppText>
			</Card>
		);
	}
	return (
		<View style={layout.stack}>
			{message !== undefined && (
				<AppText
					role="alert"
					aria-live="polite"
					variant="smallStrong"
					tone={result === "error" ? "danger" : "highlight"}
					center
				>
					{message}
				</AppText>
			)}
			<AppText variant="caption" tone="muted" center>
				{t("premium.terms")}
			</AppText>
			<Button label={t("premium.buy")} busy={waiting === "buy"} disabled={!!waiting} onPress={() => ask("buy")} />
			<Button
				compact
				kind="plain"
				label={t("premium.restore")}
				busy={waiting === "restore"}
				disabled={!!waiting}
				onPress={() => ask("restore")}
			/>
		</View>
	);
}

const styles = StyleSheet.create({ owned: { ...layout.row, justifyContent: "center" } });
