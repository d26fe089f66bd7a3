import { defineStrings } from "../defineStrings";

export const meals = defineStrings({
	en: { slots: { breakfast: "Breakfast", lunch: "Lunch", dinner: "Dinner", snack: "Snacks" } },
	fr: { slots: { breakfast: "Petit-déjeuner", lunch: "Déjeuner", dinner: "Dîner", snack: "En-cas" } },
	"fr-CA": { slots: { breakfast: "Déjeuner", lunch: "Dîner", dinner: "Souper", snack: "Collations" } },
	es: { slots: { breakfast: "Desayuno", lunch: "Almuerzo", dinner: "Cena", snack: "Merienda" } },
});
