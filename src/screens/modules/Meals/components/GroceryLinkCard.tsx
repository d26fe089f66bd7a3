import { useNavigation, type NavigationProp } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import ActionRow from "../../../../components/ActionRow";
import RowsCard from "../../../../components/RowsCard";
import { useGroceryLines } from "../../../../components/trip/useGroceryLines";
import type { TripRoutes, TripTabProps } from "../../../../types/navigation";

/** Leads from the plan to the list that it has built. */
export default function GroceryLinkCard({ trip }: TripTabProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation<NavigationProp<TripRoutes>>();
	const lines = useGroceryLines(trip.id);
	if (!lines?.length) return null;
	const count = lines.filter(({ bought }) => !bought).length;
	return (
		<RowsCard>
			<ActionRow
				icon="cart-outline"
				label={t("grocery.open")}
				detail={count > 0 ? t("grocery.toBuy", { count }) : t("grocery.allBought")}
				onPress={() => navigation.navigate("Grocery")}
			/>
		</RowsCard>
	);
}
