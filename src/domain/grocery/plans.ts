import { groupBy } from "../lists";
import type { PastedItem } from "../meals/pasted";
import type { UnitSystem } from "../measures";
import { rounded } from "../quantities/quantity";
import { MEASURES, scaleOf, sumOf, type Amount } from "../quantities/units";
import { combine, type Change, type Plan, type Unstamped } from "../records/change";
import type { GroceryState } from "../records/grocery";
import { amountsOf, groceryKey, manualAmounts, type Need } from "./lines";

export const MAX_PASTED = 200;

const NOT_BOUGHT = { bought: false, boughtQuantity: undefined };
const NOT_MANUAL = { manual: false, manualName: undefined, manualQuantity: undefined, manualUnit: undefined };

/** A state that is neither bought nor manual says nothing, and is not kept. */
function store(state: Unstamped<GroceryState>): Change {
	return state.bought || state.manual ? { put: { grocery: [state] } } : { remove: { grocery: [state] } };
}

function changeState(tripId: string, key: string, patch: (before?: GroceryState) => Partial<GroceryState>): Plan {
	return ({ records, newId }) => {
		const before = records.of("grocery", tripId).find((state) => state.key === key);
		if (!records.get("trips", tripId)) return {};
		return store({ ...(before ?? { id: newId(), tripId, key, bought: false, manual: false }), ...patch(before) });
	};
}

/** Ticks a line for the total that the camper sees. */
export function markBought(tripId: string, { key, total }: Pick<Need, "key" | "total">): Plan {
	return changeState(tripId, key, () => ({ bought: true, boughtQuantity: total || undefined }));
}

export function markNotBought(tripId: string, key: string): Plan {
	return changeState(tripId, key, () => NOT_BOUGHT);
}

export function resetBought(tripId: string): Plan {
	return ({ records }) => {
		const ticked = records.of("grocery", tripId).filter(({ bought }) => bought);
		return combine(...ticked.map((state) => store({ ...state, ...NOT_BOUGHT })));
	};
}

/** Two amounts as one: in the unit that they share, or else the system that they share, or else the setting's. */
function plus(a: Amount, b: Amount, setting: UnitSystem): Amount {
	const { system = setting } = MEASURES[a.unit];
	const unit =
		a.unit === b.unit ? a.unit : scaleOf(a.unit, system === MEASURES[b.unit].system ? system : setting).small;
	return { quantity: rounded(sumOf([a, b]) / MEASURES[unit].size, 10), unit };
}

/** Adds to what was added before. An item with no quantity that was ticked is to be bought again. */
function withItem(before: Partial<GroceryState>, item: PastedItem, setting: UnitSystem): Partial<GroceryState> {
	const named = { ...before, manual: true, manualName: before.manualName ?? item.name };
	if (item.quantity === undefined) return { ...named, ...NOT_BOUGHT, bought: !!item.ticked };
	const added = amountsOf([item]);
	const { quantity, unit } = [...manualAmounts(before), ...added].reduce((a, b) => plus(a, b, setting));
	// A pasted tick stands for its own quantity, not for what meals need of the same line.
	const tick = item.ticked && { bought: true, boughtQuantity: (before.boughtQuantity ?? 0) + sumOf(added) };
	return { ...named, manualQuantity: quantity, manualUnit: unit, ...tick };
}

export function addManualItems(tripId: string, items: readonly PastedItem[], setting: UnitSystem): Plan {
	const plans = [...groupBy(items, (item) => groceryKey(item))].map(([key, same]) =>
		changeState(tripId, key, (before) => same.reduce((state, item) => withItem(state, item, setting), { ...before })),
	);
	return (context) => combine(...plans.map((plan) => plan(context)));
}

/** Takes away what was added by hand. What meals need of the same line stays, with its tick. */
export function deleteManualItem(tripId: string, { key, uses }: Pick<Need, "key" | "uses">): Plan {
	return changeState(tripId, key, () => (uses.length > 0 ? NOT_MANUAL : { ...NOT_MANUAL, ...NOT_BOUGHT }));
}
