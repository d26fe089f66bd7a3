import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../../../components/AppText";
import Button from "../../../../components/Button";
import Card from "../../../../components/Card";
import { opening } from "../../../../domain/notebook/notes";
import { layout } from "../../../../theme";

type Props = { notes: string };

/** Long notes start folded, so that the photos under them stay within reach. */
export default function NotesCard({ notes }: Props): ReactNode {
	const { t } = useTranslation();
	const [unfolded, setUnfolded] = useState(false);
	const shown = unfolded ? notes : opening(notes);
	return (
		<Card style={layout.stack}>
			<AppText role="heading" variant="label" tone="muted">
				{t("notebook.notes")}
			</AppText>
			<AppText selectable>{shown}</AppText>
			{shown !== notes && (
				<Button compact kind="tinted" label={t("notebook.readMore")} onPress={() => setUnfolded(true)} />
			)}
		</Card>
	);
}
