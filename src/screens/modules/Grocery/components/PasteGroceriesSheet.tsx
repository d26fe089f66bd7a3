import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Sheet from "../../../../components/overlays/Sheet";
import PasteFoodPanel from "../../../../components/trip/PasteFoodPanel";
import { MAX_PASTED } from "../../../../domain/grocery/plans";
import type { GroceryActions } from "../useGroceryActions";

type Props = { onAdd: GroceryActions["addAll"]; onClose(): void };

export default function PasteGroceriesSheet({ onAdd, onClose }: Props): ReactNode {
	const { t } = useTranslation();
	const [text, setText] = useState("");
	return (
		<Sheet title={t("checklists.paste.title")} scroll={false} dirty={text.trim() !== ""} onClose={onClose}>
			<PasteFoodPanel
				text={text}
				room={MAX_PASTED}
				onChange={setText}
				onAdd={async (items) => (await onAdd(items)) && onClose()}
			/>
		</Sheet>
	);
}
