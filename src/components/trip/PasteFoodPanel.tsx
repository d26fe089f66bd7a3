import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { amountsOf } from "../../domain/grocery/lines";
import { readPastedFood, type PastedItem } from "../../domain/meals/pasted";
import { amountText } from "../../i18n/amountText";
import { useFormat } from "../../i18n/locale";
import { layout, space, themedStyles } from "../../theme";
import AppText from "../AppText";
import Button from "../Button";
import Field from "../forms/Field";
import FormScroll from "../forms/FormScroll";
import PasteFoodField from "./PasteFoodField";

type Props = {
	text: string;
	/** How many items may be added. */
	room: number;
	onChange(text: string): void;
	onAdd(items: PastedItem[]): void;
};

/** Fills a sheet with a box to paste in, the items as they are read, and the button that adds them. */
export default function PasteFoodPanel({ text, room, onChange, onAdd }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const styles = useStyles();
	const read = useMemo(() => readPastedFood(text, room), [text, room]);
	const count = read.items.length;
	return (
		<>
			<FormScroll>
				<PasteFoodField text={text} read={read} onChange={onChange} />
				{count > 0 && (
					<Field label={t("checklists.paste.preview")}>
						{read.items.map((item, index) => (
							<View key={index} accessible style={styles.item}>
								<AppText variant="small" style={layout.fill}>
									{item.name}
								</AppText>
								<AppText variant="smallStrong" tone="accent">
									{amountText(t, format, amountsOf([item]))}
								</AppText>
							</View>
						))}
					</Field>
				)}
			</FormScroll>
			<Button
				label={t(count > 0 ? "checklists.paste.add" : "common.add", { count })}
				disabled={count === 0}
				onPress={() => onAdd(read.items)}
				style={styles.add}
			/>
		</>
	);
}

const useStyles = themedStyles((palette) => ({
	item: { ...layout.row, borderTopColor: palette.border, borderTopWidth: 1, paddingTop: space.sm, paddingBottom: 2 },
	add: { marginHorizontal: space.md, marginVertical: space.row },
}));
