import { weakMapMemoize } from "@reduxjs/toolkit";
import { groceryLines, mealNeeds, type GroceryLine } from "../../domain/grocery/lines";
import { useGroup } from "../../store/hooks";

// Home, the Overview and the list share one merge, and a tick does not repeat it.
const needsOf = weakMapMemoize(mealNeeds);
const linesOf = weakMapMemoize(groceryLines);

/** A trip's grocery list. Undefined until its records are read. */
export function useGroceryLines(tripId: string): readonly GroceryLine[] | undefined {
	const meals = useGroup("meals", tripId);
	const ingredients = useGroup("ingredients", tripId);
	const states = useGroup("grocery", tripId);
	return meals && ingredients && states && linesOf(needsOf(meals, ingredients), states);
}
