import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import TitleRow from "../frame/TitleRow";
import IconButton from "../IconButton";
import Layer from "./Layer";

type Props = { title: string; onClose(): void; right?: ReactNode; covered?: boolean; children: ReactNode };

/** A bottom panel with a title and a close button. */
export default function TitledLayer({ title, onClose, right, covered, children }: Props): ReactNode {
	const { t } = useTranslation();
	return (
		<Layer label={title} place="bottom" covered={covered} onClose={onClose}>
			<TitleRow
				title={title}
				left={<IconButton icon="close" label={t("common.close")} onPress={onClose} />}
				right={right}
			/>
			{children}
		</Layer>
	);
}
