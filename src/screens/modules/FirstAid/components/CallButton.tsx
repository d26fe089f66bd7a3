import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import Button from "../../../../components/Button";
import { useRootNavigation } from "../../../../components/useRootNavigation";

type Props = { compact?: boolean; style?: StyleProp<ViewStyle> };

export default function CallButton(props: Props): ReactNode {
	const { t } = useTranslation();
	const navigation = useRootNavigation();
	return (
		<Button
			{...props}
			kind="urgent"
			icon="call"
			label={t("firstAid.call.title")}
			onPress={() => navigation.navigate("CallForHelp")}
		/>
	);
}
