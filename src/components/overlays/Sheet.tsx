import { use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "../Button";
import FormScroll from "../forms/FormScroll";
import { OpenDialogContext } from "./dialogContext";
import DialogOutlet from "./DialogOutlet";
import TitledLayer from "./TitledLayer";
import { useDialogs } from "./useDialogs";

type Props = {
	title: string;
	onClose(): void;
	/** Adds Save to the title row. */
	onSave?(): void;
	/** Something typed would be lost, so closing asks first. */
	dirty?: boolean;
	/** See FormScroll. */
	attempts?: number;
	/** Set to false where the children scroll by themselves. */
	scroll?: boolean;
	children: ReactNode;
};

/** A panel that rises from the bottom. Mount it to open it. */
export default function Sheet({ title, onClose, onSave, dirty, attempts, scroll = true, children }: Props): ReactNode {
	const { t } = useTranslation();
	const dialogs = useDialogs();
	const covered = !!use(OpenDialogContext).dialog;
	const close = async (): Promise<void> => {
		if (!dirty || (await dialogs.confirmDiscard())) onClose();
	};
	return (
		<TitledLayer
			title={title}
			onClose={close}
			covered={covered}
			right={onSave && <Button kind="plain" label={t("common.save")} onPress={() => onSave()} />}
		>
			{scroll ? <FormScroll attempts={attempts}>{children}</FormScroll> : children}
			<DialogOutlet />
		</TitledLayer>
	);
}
