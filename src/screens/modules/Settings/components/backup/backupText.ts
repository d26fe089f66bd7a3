import type { TFunction } from "i18next";
import type { Cause } from "../../../../../domain/backup/refusal";
import type { Counts } from "../../../../../domain/backup/snapshot";
import type { Format } from "../../../../../i18n/format";

/** The collections that a camper counts. */
export const COUNTED = ["trips", "checklists", "meals", "entries", "photos"] as const;

export function sizeText(t: TFunction, format: Format, bytes: number): string {
	const [unit, scale] =
		bytes >= 1e9 ? (["gb", 1e9] as const) : bytes >= 1e6 ? (["mb", 1e6] as const) : (["kb", 1e3] as const);
	return t(`backup.sizes.${unit}`, {
		size: format.number(bytes / scale, { maximumFractionDigits: bytes < 10 * scale ? 1 : 0 }),
	});
}

export function causeText(t: TFunction, format: Format, cause: Cause): string {
	const limit =
		"limit" in cause && (cause.kind.endsWith("Bytes") ? sizeText(t, format, cause.limit) : format.number(cause.limit));
	return t(`backup.causes.${cause.kind}`, { ...cause, limit });
}

/** "Added: 7 trips, 6 photos". */
export function addedText(t: TFunction, added: Counts): string {
	const parts = COUNTED.filter((name) => added[name] > 0).map((name) =>
		t(`backup.counts.${name}`, { count: added[name] }).replace(" ", "\u00a0"),
	);
	return parts.length > 0 ? t("backup.restore.added", { list: parts.join(", ") }) : t("backup.restore.updated");
}
