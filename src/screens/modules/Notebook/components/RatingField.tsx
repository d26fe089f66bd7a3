import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Field from "../../../../components/forms/Field";
import StarInput from "../../../../components/forms/StarInput";
import IconButton from "../../../../components/IconButton";
import TickRow from "../../../../components/TickRow";
import { layout } from "../../../../theme";
import type { EntryForm } from "../useEntryForm";

type Props = Pick<EntryForm, "control">;

/** The camper's verdict: the stars and the return flag. */
export default function RatingField({ control }: Props): ReactNode {
	const { t } = useTranslation();
	const { value: rating, onChange: rate } = useController({ control, name: "rating" }).field;
	const { value: flagged, onChange: flag } = useController({ control, name: "wantReturn" }).field;
	return (
		<Field label={t("common.rating")}>
			<View style={layout.spread}>
				<StarInput rating={rating} onChange={rate} />
				{rating > 0 && (
					<IconButton
						icon="close-circle-outline"
						tone="muted"
						label={t("notebook.clearRating")}
						onPress={() => rate(0)}
					/>
				)}
			</View>
			<TickRow label={t("notebook.wantReturn")} ticked={flagged} onToggle={() => flag(!flagged)} />
		</Field>
	);
}
