import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../../../components/AppText";
import { useNow } from "../../../../components/useNow";
import { ageText } from "../../../../i18n/ageText";
import { useFormat } from "../../../../i18n/locale";
import type { Fix } from "../../../../services/location";
import ReadOutRow from "./ReadOutRow";

type Props = { fix: Fix; /** False for a last known position. */ fresh: boolean };

/** A position in words that survive a bad line ("west", not a minus sign), and its age. */
export default function FixPanel({ fix: { latitude, longitude, time }, fresh }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const now = useNow();

	const angle = (degrees: number, side: "north" | "south" | "east" | "west"): string => {
		const size = format.number(Math.abs(degrees), { minimumFractionDigits: 4, maximumFractionDigits: 4 });
		return `${size}° ${t(`firstAid.call.${side}`)}`;
	};
	return (
		<>
			<AppText aria-live="polite" variant={fresh ? "small" : "smallStrong"} tone={fresh ? "muted" : "danger"}>
				{t(fresh ? "firstAid.call.fresh" : "firstAid.call.stale", { age: ageText(t, time, now) })}
			</AppText>
			<ReadOutRow
				variant="hero"
				label={t("firstAid.call.latitude")}
				value={angle(latitude, latitude < 0 ? "south" : "north")}
			/>
			<ReadOutRow
				variant="hero"
				label={t("firstAid.call.longitude")}
				value={angle(longitude, longitude < 0 ? "west" : "east")}
			/>
		</>
	);
}
