import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "../../i18n/errorText";
import FieldNote from "./FieldNote";

type Props = { /** A rule's message, such as "tooLong:60". */ error?: string };

export default function FieldError({ error }: Props): ReactNode {
	const { t } = useTranslation();
	return error ? <FieldNote icon="alert-circle" tone="danger" text={errorText(t, error)} /> : null;
}
