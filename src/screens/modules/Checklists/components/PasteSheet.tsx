import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import Button from "../../../../components/Button";
import Field from "../../../../components/forms/Field";
import FieldNote from "../../../../components/forms/FieldNote";
import Input from "../../../../components/forms/Input";
import { listProps } from "../../../../components/frame/listProps";
import Sheet from "../../../../components/overlays/Sheet";
import SectionHeading from "../../../../components/SectionHeading";
import type { PastedList } from "../../../../domain/packing/listText";
import { fitListName } from "../../../../domain/packing/names";
import { previewOf } from "../../../../domain/packing/preview";
import type { ChecklistItem } from "../../../../domain/records/checklist";
import { space, themedStyles } from "../../../../theme";
import MisfitRow from "./MisfitRow";
import PreviewRow from "./PreviewRow";

type Props = {
	present?: readonly ChecklistItem[];
	/** Resolves to false to keep the sheet open. */
	onAdd(list: PastedList): Promise<boolean>;
	onClose(): void;
};

export default function PasteSheet({ present, onAdd, onClose }: Props): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const [text, setText] = useState("");
	const preview = useMemo(() => previewOf(text, present), [text, present]);
	const { title, items, misfits, rows, toAdd, refusal } = preview;
	const add = async (): Promise<void> => {
		if (await onAdd(preview)) onClose();
	};

	const head = (
		<View>
			<Field label={t("checklists.paste.field")} error={refusal}>
				<Input
					multiline
					autoFocus
					autoCorrect={false}
					label={t("checklists.paste.field")}
					placeholder={t("checklists.paste.example")}
					value={text}
					invalid={!!refusal}
					onChangeText={setText}
					style={styles.input}
				/>
				{text === "" && <FieldNote icon="information-circle-outline" text={t("checklists.paste.help")} />}
				{title !== undefined && (
					<FieldNote icon="text-outline" text={t("checklists.paste.titleLine", { title: fitListName(title) })} />
				)}
				{misfits.length > 0 && (
					<FieldNote
						icon="alert-circle"
						tone="danger"
						text={t("checklists.paste.misfits", { count: misfits.length })}
					/>
				)}
			</Field>
			{items.length + misfits.length > 0 && (
				<SectionHeading title={t("checklists.paste.preview")} note={t("checklists.items", { count: items.length })} />
			)}
		</View>
	);

	return (
		<Sheet title={t("checklists.paste.title")} scroll={false} dirty={text.trim() !== ""} onClose={onClose}>
			<FlatList
				{...listProps}
				data={[...misfits.map((misfit) => ({ key: `line ${misfit.number}`, misfit })), ...rows]}
				// Android would otherwise detach the text box, and drop its focus, when it scrolls out of sight.
				removeClippedSubviews={false}
				ListHeaderComponent={head}
				renderItem={({ item: row }) => {
					if ("misfit" in row) return <MisfitRow {...row.misfit} />;
					if ("item" in row) return <PreviewRow {...row.item} />;
					return <SectionHeading minor title={row.category || t("checklists.item.noCategory")} />;
				}}
			/>
			<View style={styles.foot}>
				<Button
					label={toAdd > 0 ? t("checklists.paste.add", { count: toAdd }) : t("common.add")}
					disabled={toAdd === 0 || !!refusal}
					onPress={add}
				/>
			</View>
		</Sheet>
	);
}

const useStyles = themedStyles((palette) => ({
	// A box that grew with its text would push the preview out of sight.
	input: { height: 134 },
	foot: { borderTopColor: palette.border, borderTopWidth: 1, paddingHorizontal: space.md, paddingVertical: space.row },
}));
