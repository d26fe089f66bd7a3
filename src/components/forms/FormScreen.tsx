import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "../Button";
import Header from "../frame/Header";
import Screen from "../frame/Screen";
import FormScroll from "./FormScroll";

type Props = { title: string; attempts: number; onSave(): void; children: ReactNode };

export default function FormScreen({ title, attempts, onSave, children }: Props): ReactNode {
	const { t } = useTranslation();
	const save = <Button kind="plain" label={t("common.save")} onPress={() => onSave()} />;
	return (
		<Screen header={<Header closes title={title} right={save} />}>
			<FormScroll attempts={attempts}>{children}</FormScroll>
		</Screen>
	);
}
