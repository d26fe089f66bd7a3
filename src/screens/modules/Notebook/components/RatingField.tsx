import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../../components/AppText";
import { useBoxStyles } from "../../../../components/forms/boxStyles";
import Field from "../../../../components/forms/Field";
import StarInput from "../../../../components/forms/StarInput";
import Icon from "../../../../components/Icon";
import IconButton from "../../../../components/IconButton";
import Tap from "../../../../components/Tap";
import { layout } from "../../../../theme";
import type { EntryForm } from "../useEntryForm";

type Props = Pick<EntryForm, "control">;

/** The camper's verdict: the stars and the return flag. */
export default function RatingField({ control }: Props): ReactNode {
	const { t } = useTranslation();
	const { value: rating, onChange: rate } = useController({ control, name: "rating" }).field;
	const { value: flagged, onChange: flag } = useController({ control, name: "wantReturn" }).field;
	const box = useBoxStyles();
	const tone = flagged ? "accent" : "muted";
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
			<Tap role="checkbox" aria-checked={flagged} onPress={() => flag(!flagged)} style={box.box}>
				<Icon name={flagged ? "flag" : "flag-outline"} tone={tone} size={20} />
				<AppText style={layout.fill}>{t("notebook.wantReturn")}</AppText>
				<Icon name={flagged ? "checkmark-circle" : "ellipse-outline"} tone={tone} size={26} />
			</Tap>
		</Field>
	);
}
