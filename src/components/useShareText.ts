import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../store/hooks";
import { noticeShown } from "../store/notice";
import { useServices } from "./providers/useServices";

/** Hands plain text to the share sheet, and says so if that fails. */
export function useShareText(): (text: string) => Promise<unknown> {
	const { t } = useTranslation();
	const { system } = useServices();
	const dispatch = useAppDispatch();
	return (text) => system.shareText(text).catch(() => dispatch(noticeShown({ text: t("common.shareFailed") })));
}
