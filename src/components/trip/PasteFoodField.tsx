import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { PastedFood } from "../../domain/meals/pasted";
import { errorText } from "../../i18n/errorText";
import { useLocale } from "../../i18n/locale";
import Field from "../forms/Field";
import FieldNote from "../forms/FieldNote";
import Input from "../forms/Input";

type Props = { text: string; read: PastedFood; onChange(text: string): void };

/** A box for a pasted list of food, which names every line that will not be added. */
export default function PasteFoodField({ text, read, onChange }: Props): ReactNode {
	const { t } = useTranslation();
	const { units } = useLocale();
	const { headings, misfits, refusal } = read;
	const label = t("meals.paste.field");
	return (
		<Field label={label} error={refusal}>
			<Input
				autoFocus
				multiline
				label={label}
				value={text}
				placeholder={t(`meals.paste.example.${units}`)}
				autoCorrect={false}
				invalid={!!refusal || misfits.length > 0}
				onChangeText={onChange}
				style={styles.box}
			/>
			{misfits.map((misfit) => (
				<FieldNote
					key={misfit.number}
					icon="alert-circle"
					tone="danger"
					text={`${t("checklists.paste.line", misfit)}\n${errorText(t, misfit.problem)}`}
				/>
			))}
			{headings.length > 0 && (
				<FieldNote
					icon="text-outline"
					text={t("meals.paste.headings", { count: headings.length, list: headings.join(", ") })}
				/>
			)}
		</Field>
	);
}

const styles = StyleSheet.create({ box: { height: 134 } });
