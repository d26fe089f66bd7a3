import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Icon from "../Icon";
import IconButton from "../IconButton";
import Input, { type InputProps } from "./Input";

/** A list gets a search once it has this many rows, which is about a screenful. */
export const SEARCH_FROM = 8;

type Props = InputProps & { value: string; onChangeText(text: string): void };

export default function SearchField(props: Props): ReactNode {
	const { t } = useTranslation();
	const clear = (
		<IconButton
			icon="close-circle"
			tone="muted"
			size={20}
			label={t("common.clearSearch")}
			onPress={() => props.onChangeText("")}
		/>
	);
	return (
		<Input
			role="searchbox"
			placeholder={props.label}
			autoCapitalize="none"
			autoCorrect={false}
			enterKeyHint="search"
			left={<Icon name="search" tone="muted" size={20} />}
			right={props.value !== "" && clear}
			{...props}
		/>
	);
}
