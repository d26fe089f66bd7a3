import { DEFAULT_SETTINGS } from "../../records/settings";
import type { Snapshot } from "../snapshot";
import { newestOfEach } from "./versions";

/** The newer side's choices, with the phone's own purchase. */
export function mergeSettings(phone: Snapshot, incoming: Snapshot): Snapshot["settings"] {
	const [own] = phone.settings;
	const [exported] = incoming.settings;
	// Restoring the purchase on a new phone makes its settings the newer ones, though nothing has been chosen there.
	const onlyBought = own?.premiumOwned && own.theme === DEFAULT_SETTINGS.theme && !own.language && !own.units;
	const yields = onlyBought && exported && exported.updatedAt !== own.updatedAt;
	const purchase = { premiumOwned: own?.premiumOwned ?? false, premiumCheckedAt: own?.premiumCheckedAt };
	return newestOfEach(yields ? [] : phone.settings, incoming.settings).map((each) =>
		each === own ? own : { ...each, ...purchase },
	);
}
