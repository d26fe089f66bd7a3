import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import IconButton from "../../../../../components/IconButton";
import { useAppDispatch, useSetting } from "../../../../../store/hooks";
import { changeSettings } from "../../../../../store/settings";
import { useFloatingStyles } from "./floating";

export default function RedModeButton(): ReactNode {
	const { t } = useTranslation();
	const floating = useFloatingStyles();
	const dispatch = useAppDispatch();
	const red = useSetting("starMapRed") ?? false;
	return (
		<IconButton
			role="switch"
			aria-checked={red}
			icon={red ? "eye" : "eye-outline"}
			tone="danger"
			size={22}
			label={t("starMap.redMode")}
			onPress={() => dispatch(changeSettings({ starMapRed: !red }))}
			style={[floating.pill, red && floating.on]}
		/>
	);
}
