import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import IconButton from "./IconButton";

type Props = { onPress(): void };

/** Opens a screen's menu from its header. */
export default function MoreButton({ onPress }: Props): ReactNode {
	const { t } = useTranslation();
	return <IconButton icon="ellipsis-horizontal" tone="accent" label={t("common.more")} onPress={onPress} />;
}
